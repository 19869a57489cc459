import type { PreviewRow, RowMark } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import type { Tone } from '@/constants/theme';
import { sentences } from '@/utils/format';

export const MARK_TONES: Record<RowMark, Tone> = {
  unreadable: 'danger',
  not_found: 'warning',
  check: 'warning',
  duplicate: 'info',
  found: 'success',
  unplaced: 'neutral',
  left_out: 'neutral',
};

export const needsALook = ({ mark }: PreviewRow) =>
  mark !== 'found' && mark !== 'unplaced' && mark !== 'left_out';

/** All that is doubtful about a row; empty when nothing is. */
export function reasonFor(t: TFunction, { problem, flag, suggestion, duplicateOf }: PreviewRow) {
  return sentences(
    problem && t(`importing.problems.${problem.code}`, { cell: problem.cell }),
    flag && flag !== 'locating' && t(`importing.flags.${flag}`, { place: suggestion?.label ?? '' }),
    duplicateOf !== null && t('importing.repeats', { line: duplicateOf }),
  );
}
