import { SIGNATURE_BOX } from '@tallyrun/contract';
import { whole, type Chance } from '../../town/chance';

const POINTS_A_LETTER = 14;
const SLANT = 0.35;

/** Two words of slanted loops, each with a tall capital, and a stroke beneath. As SVG path data. */
export function drawSignature(chance: Chance): string {
  const baseline = SIGNATURE_BOX.height * 0.66;
  let left = 40;

  function letter(index: number): string[] {
    const isTall = index === 0 || chance() < 0.2;
    const height = isTall ? chance(75, 125) : chance(18, 42);
    const width = index === 0 ? chance(50, 65) : chance(24, 38);
    const loop = isTall ? chance(16, 30) : chance(3, 12);
    const start = left;
    left += width;
    return Array.from({ length: POINTS_A_LETTER }, (_, point) => {
      const along = point / POINTS_A_LETTER;
      const rise = (height * (1 - Math.cos(along * 2 * Math.PI))) / 2;
      const x = start + along * width + loop * Math.sin(along * 2 * Math.PI) + rise * SLANT;
      return `${Math.round(x)} ${Math.round(baseline - rise - x * 0.05)}`;
    });
  }

  function word(): string {
    left += 24;
    const letters = Array.from({ length: whole(chance, 4, 5) }, (_, index) => letter(index));
    return `M${letters.flat().join('L')}`;
  }

  return `${word()}${word()}M90 ${baseline + 34}Q280 ${baseline - 6} ${Math.round(left)} ${baseline}`;
}
