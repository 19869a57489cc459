/** Joins ways, given as node ids, end to end. A ring that the extract's edge left open is closed. */
export function joinRings(ways: number[][]): number[][] {
  const loose = ways.filter((way) => way.length > 1);
  const rings: number[][] = [];
  for (let ring = loose.pop(); ring; ring = loose.pop()) {
    while (ring[0] !== ring.at(-1)) {
      const end = ring.at(-1);
      const index = loose.findIndex((way) => way[0] === end || way.at(-1) === end);
      const [next] = index < 0 ? [] : loose.splice(index, 1);
      if (next) ring.push(...(next[0] === end ? next : next.toReversed()).slice(1));
      else ring.push(...ring.slice(0, 1));
    }
    rings.push(ring);
  }
  return rings;
}
