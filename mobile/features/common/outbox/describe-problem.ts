import type { TFunction } from 'i18next';
import type { OutboxItem } from '@/services/outbox/outbox-item';

/** Why an item needs attention, in the user's words. */
export function describeProblem(t: TFunction, { problem, file }: OutboxItem) {
  if (!problem) return undefined;
  const details = new Set(Object.values(problem.fields ?? {}));
  const carried = file?.kind ?? 'photo';
  return {
    lead: t(`outbox.problem.${problem.about === 'file' ? carried : 'write'}`),
    message: [
      t(`failures.${problem.code}`),
      ...[...details].map((detail) => t(`problems.${detail}`)),
    ].join(' '),
  };
}
