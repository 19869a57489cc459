import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import sharp from 'sharp';

const { resolve } = createRequire(import.meta.url);
const manrope = (cut: string) =>
  create(readFileSync(resolve(`@expo-google-fonts/manrope/${cut}/Manrope_${cut}.ttf`))) as Font;

const FONTS = { plain: manrope('500Medium'), bold: manrope('800ExtraBold') };
const ALIGNMENTS = { left: 0, centre: 0.5, right: 1 };

interface Lettering {
  size: number;
  weight?: keyof typeof FONTS;
  align?: keyof typeof ALIGNMENTS;
  ink?: string;
}

/** Text as outlines, so that it looks the same on a machine with no fonts. */
export function lettering(text: string, x: number, y: number, style: Lettering): string {
  const { size, weight = 'plain', align = 'left', ink = '#2b2f36' } = style;
  const font = FONTS[weight];
  const scale = size / font.unitsPerEm;
  let width = 0;
  const outlines = font.glyphsForString(text).map(({ path, advanceWidth }) => {
    const outline = path.translate(width, 0).toSVG();
    width += advanceWidth;
    return outline;
  });
  const left = x - width * scale * ALIGNMENTS[align];
  return `<path fill="${ink}" transform="translate(${left} ${y}) scale(${scale} ${-scale})" d="${outlines.join('')}"/>`;
}

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
) => `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const barcode = (x: number, y: number, bars: number, height: number) =>
  Array.from({ length: bars }, (_, bar) =>
    box(x + bar * 6, y, 1 + ((bar * bar + (bar >> 1)) % 4), height, '#2b2f36'),
  ).join('');

/** A JPEG of some SVG shapes, with the light falling off toward the corners as in a photo. */
export function photograph(width: number, height: number, shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="light" cx=".42" cy=".38" r=".85">
      <stop offset=".45" stop-opacity="0"/><stop offset="1" stop-opacity=".3"/>
    </radialGradient>
    ${shapes}${box(0, 0, width, height, 'url(#light)')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
