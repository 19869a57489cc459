import type { Chance } from './chance';
import { isBuildable, type Shape } from './plan';
import { gap, headingAt, QUARTER_TURN, rectangle, Spots, walk, type Spot } from './plane';

interface House {
  centre: Spot;
  walls: Spot[];
  street: string;
  number: string;
  postcode: string;
}

const OLD_TOWN_RADIUS = 520;
const POSTCODE_LETTERS = 'ABDEFGHJLNPQRSTUWXYZ';

function postcodeOf(streetIndex: number): string {
  const letter = (index: number) => POSTCODE_LETTERS.charAt(index % POSTCODE_LETTERS.length);
  return `WZ${1 + (streetIndex % 4)} ${1 + (streetIndex % 9)}${letter(streetIndex / 20)}${letter(streetIndex)}`;
}

/** Odd numbers on the left and even on the right: terraces in the old town, gardens further out. */
export function buildHouses(streets: Shape[], paved: Spots, chance: Chance): House[] {
  const built = new Spots();
  return streets.flatMap(({ spots, tags: { name: street = '' } }, streetIndex) =>
    [QUARTER_TURN, -QUARTER_TURN].flatMap((turn, side) => {
      const row: House[] = [];
      for (const [index, kerb] of spots.entries()) {
        const terraced = gap(kerb, [0, 0]) < OLD_TOWN_RADIUS;
        const width = terraced ? 14.6 : chance(9, 12.5);
        const depth = terraced ? chance(14, 21) : chance(9, 14);
        const heading = headingAt(spots, index);
        const centre = walk(kerb, heading + turn, (terraced ? 9 : chance(10, 13)) + depth / 2);
        if (paved.nearest(centre, 14.4) || built.nearest(centre, 13.5)) continue;
        if (!isBuildable(centre)) continue;
        built.add([centre]);
        row.push({
          centre,
          walls: rectangle(centre, heading, width, depth),
          street,
          number: String(row.length * 2 + side + 1),
          postcode: postcodeOf(streetIndex),
        });
      }
      return row;
    }),
  );
}
