import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '../support/fixtures';
import { test as testInTown } from '../support/town';
import { writeContactSheets } from './contact-sheets';
import { openPhone } from './phone';
import { sampleCompany } from './sample-company';
import { CHAPTERS } from './scenes';
import { shoot } from './shoot';
import { LOCALES, VARIANTS } from './variants';

const WANTED = new RegExp(process.env.SCREENS ?? '');

test('every route of the app has a scene', () => {
  const shown = CHAPTERS.flatMap(({ scenes }) => scenes).map(({ link }) =>
    link?.replace(/\?.*/, '').replace(/:\w+/g, '*'),
  );
  const routes = readdirSync(join(import.meta.dirname, '../../mobile/app'), { recursive: true })
    .filter((file) => /(?<!_layout)\.tsx$/.test(file))
    .map(
      (file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, '').replace(/\[\w+]/g, '*')}`,
    );
  expect(routes.filter((route) => !shown.includes(route))).toEqual([]);
});

test('no two scenes share a name, which names their pictures', () => {
  const names = CHAPTERS.flatMap(({ scenes }) => scenes).map(({ name }) => name);
  expect(names.filter((name, place) => names.indexOf(name) !== place)).toEqual([]);
});

for (const { title, scenes: all, streets, prepare } of CHAPTERS) {
  for (const language of Object.keys(LOCALES)) {
    const scenes = all.filter(({ name }) => WANTED.test(`${title}/${name}`));
    const variants = VARIANTS.filter((variant) => variant.language === language);
    if (scenes.length === 0 || variants.length === 0) continue;

    (streets ? testInTown : test)(`${title} (${language})`, async ({ server, open }) => {
      const { people, ids, position } = await sampleCompany(server);
      const phones = {};
      const shots = [];
      const faults = [];
      for (const { name, who, link, steps } of scenes) {
        if (!phones[who]) {
          phones[who] = await openPhone(open, { person: people[who], ids, position, language });
          await prepare?.(phones[who]);
        }
        const phone = phones[who];
        try {
          await phone.clear();
          if (link) await phone.visit(link);
          for (const step of steps) await step(phone, people);
        } catch (failure) {
          faults.push(`${name}: not reached: ${failure.message.split('\n', 3).join(' ')}`);
        }
        const taken = await shoot(phone, name, variants);
        shots.push(...taken.shots);
        faults.push(...taken.faults);
      }
      for (const variant of variants) {
        const files = shots.filter((shot) => shot.variant === variant).map(({ path }) => path);
        await writeContactSheets(title, variant, files);
      }
      expect(faults).toEqual([]);
    });
  }
}
