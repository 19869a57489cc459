import { mkdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import sharp from 'sharp';

export const SHOTS = join(import.meta.dirname, '../shots');

const GAP = 8;
const CAPTION = 26;

const caption = (file, width) =>
  Buffer.from(
    `<svg width="${width}" height="${CAPTION}"><text y="19" font-family="sans-serif" font-size="16">${basename(file, '.png')}</text></svg>`,
  );

/** Lays a variant's screenshots side by side, each under its name. */
export async function writeContactSheets(title, variant, files) {
  const { columns, rows, scale } = variant;
  const [width, height] = [variant.width * scale, variant.height * scale];
  const perSheet = columns * rows;
  await mkdir(join(SHOTS, 'sheets'), { recursive: true });
  for (let sheet = 0; sheet * perSheet < files.length; sheet++) {
    const shown = files.slice(sheet * perSheet, (sheet + 1) * perSheet);
    const layers = shown.map(async (file, place) => {
      const left = GAP + (place % columns) * (width + GAP);
      const top = Math.floor(place / columns) * (height + CAPTION);
      return [
        { input: caption(file, width), left, top },
        { input: await sharp(file).resize(width).toBuffer(), left, top: top + CAPTION },
      ];
    });
    const create = {
      width: GAP + columns * (width + GAP),
      height: GAP + Math.ceil(shown.length / columns) * (height + CAPTION),
      channels: 3,
      background: 'lightsteelblue',
    };
    await sharp({ create })
      .composite((await Promise.all(layers)).flat())
      .toFile(join(SHOTS, 'sheets', `${variant.name}-${title}-${sheet + 1}.jpg`));
  }
}
