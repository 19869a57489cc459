/** Text without case, accents or punctuation, for matching what people type. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replaceAll('ß', 'ss')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Whether a search for `typed` finds the text. */
export const mentions = (text: string, typed: string) => foldText(text).includes(foldText(typed));
