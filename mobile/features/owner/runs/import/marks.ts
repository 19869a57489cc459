import type { PreviewRow, RowMark } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import type { Tone } from '@/constants/theme';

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

/** Why a row has its mark, where that needs saying. */
export function reasonFor(t: TFunction, { problem, flag, suggestion, duplicateOf }: PreviewRow) {
  if (problem) return t(`importing.problems.${problem.code}`, { cell: problem.cell });
  if (flag && flag !== 'locating')
    return t(`importing.flags.${flag}`, { place: suggestion?.label ?? '' });
  return duplicateOf === null ? null : t('importing.repeats', { line: duplicateOf });
}
