import { pick, whole, type Chance } from '../../town/chance';
import { barcode, box, lettering, photograph } from './canvas';

const DOORS = ['#1f5f5b', '#27406b', '#9c2f2f', '#d9a02b', '#39434d', '#6f9c8a'];
const WALLS = [
  ['#b5654a', '#a85a42', '#c07357', '#ad6850'],
  ['#e3d5bd', '#dccbb0', '#e9ddc8', '#d6c5a9'],
  ['#9aa0a3', '#8f9699', '#a7acae', '#959a9b'],
];
const LEAVES = ['#3f7d4a', '#2f6a3d', '#5a9a58', '#74ad63'];
const BRASS = '#dcb863';

function wall(chance: Chance): string {
  const shades = pick(chance, WALLS);
  const bricks = Array.from({ length: 160 }, (_, index) => {
    const row = Math.floor(index / 10);
    return box((index % 10) * 88 - (row % 2) * 44, row * 30, 84, 26, pick(chance, shades), 2);
  });
  return box(0, 0, 800, 480, '#d9d2c5') + bricks.join('');
}

function door(paint: string): string {
  const panel = (x: number, y: number, height: number) =>
    box(x, y, 96, height, '#0004', 3) +
    box(x + 3, y + 3, 93, height - 3, '#fff2', 3) +
    box(x + 12, y + 12, 72, height - 24, paint, 2);
  return `${box(232, 0, 348, 450, '#0003')}${box(230, 0, 340, 450, '#f5f1e8')}
    ${box(256, 0, 288, 446, paint)}${box(256, 0, 9, 446, '#0004')}
    ${[290, 414].map((x) => panel(x, -20, 170) + panel(x, 246, 160)).join('')}
    ${box(348, 182, 104, 32, BRASS, 4)}${box(358, 192, 84, 12, '#0005', 2)}
    <circle cx="521" cy="202" r="13" fill="#0005"/><circle cx="518" cy="198" r="13" fill="${BRASS}"/>`;
}

const STEP = `${box(0, 470, 800, 270, '#a9a59c')}
  <path d="M0 560H800M0 660H800M110 470L-30 730M690 470L830 730M300 560L262 730M500 560L538 730" stroke="#0002" stroke-width="3"/>
  <path d="M214 442H586L630 520H170Z" fill="#ddd8cd"/>${box(170, 520, 460, 36, '#bdb7aa')}
  ${box(170, 556, 468, 9, '#0003')}<path d="M290 452H510L532 508H268Z" fill="#7b5d3c"/>`;

function plant(x: number, chance: Chance): string {
  const leaves = Array.from({ length: 34 }, () => {
    const reach = chance(30, 85);
    return `<ellipse cy="${-reach}" rx="9" ry="${reach}" fill="${pick(chance, LEAVES)}" transform="rotate(${chance(-42, 42)})"/>`;
  });
  return `<g transform="translate(${x} 424)">
    <ellipse cx="12" cy="92" rx="54" ry="11" fill="#0003"/>${leaves.join('')}
    <path d="M-46 0H46L34 92H-34Z" fill="#3d444b"/>${box(-52, -8, 104, 20, '#515a63', 4)}</g>`;
}

const parcel = (x: number, y: number, scale: number) => `
  <g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M-4 4H176L232 -22H150Z" fill="#0004"/>${box(0, -118, 170, 118, '#cf9f66')}
    <path d="M0 -118L34 -144H204L170 -118Z" fill="#e4bc88"/>
    <path d="M170 -118L204 -144V-26L170 0Z" fill="#a97c49"/>
    <path d="M118 0V-118L152 -144H178L144 -118V0Z" fill="#0f766e"/>${box(14, -96, 90, 68, '#fdfcf8', 3)}
    ${lettering('SWIFT', 22, -74, { size: 16, weight: 'bold' })}${barcode(22, -64, 13, 28)}
  </g>`;

/** A proof of delivery: parcels on a doorstep. */
export function drawParcel(chance: Chance): Promise<Buffer> {
  const left = whole(chance, 250, 360);
  const shapes = [
    wall(chance),
    door(pick(chance, DOORS)),
    STEP,
    plant(pick(chance, [104, 700]), chance),
    parcel(left, 500, 1),
    chance() < 0.5 ? parcel(left + 36, 374, 0.62) : '',
  ];
  // Lifted, so that the parcel stays in view where a screen shows only the middle.
  return photograph(800, 600, `<g transform="translate(0 -110)">${shapes.join('')}</g>`);
}
