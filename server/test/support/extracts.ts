const METERS_PER_DEGREE = 111_195;

/** A point so many metres east and north of a spot on the equator. */
export const spot = (east, north = 0) => ({
  lat: Number((0.1 + north / METERS_PER_DEGREE).toFixed(6)),
  lng: Number((10.1 + east / METERS_PER_DEGREE).toFixed(6)),
});

export const addressTags = (street, number, town, postcode) =>
  Object.fromEntries(
    Object.entries({ street, housenumber: number, city: town, postcode })
      .filter(([, value]) => value)
      .map(([key, value]) => [`addr:${key}`, value]),
  );

/** A small extract for `importExtracts`. Ways that share a point share its node. */
export function newExtract(firstId = 1) {
  const nodes = [];
  const ways = [];
  const relations = [];
  const addTo = (list, element) =>
    list.push({ id: firstId + list.length, ...element }) + firstId - 1;
  const node = (point, tags) => addTo(nodes, { ...point, tags });
  const nodeAt = (point) =>
    nodes.find(({ lat, lng }) => lat === point.lat && lng === point.lng)?.id ?? node(point);
  return {
    nodes,
    ways,
    relations,
    node,
    way: (points, tags) => addTo(ways, { nodes: points.map(nodeAt), tags }),
    relation: (members, tags) => addTo(relations, { ways: members, tags }),
  };
}

/** The walls of a building around `spot(east, north)`. */
export const walls = (east, north) =>
  [
    [-5, -5],
    [5, -5],
    [5, 5],
    [-5, 5],
    [-5, -5],
  ].map(([x, y]) => spot(east + x, north + y));
