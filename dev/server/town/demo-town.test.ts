import { expect, test, vi } from 'vitest';
import { demoTown } from './demo-town';

test('the town has thousands of addresses, each once and the same on every run', async () => {
  const { addresses } = demoTown();
  expect(addresses.length).toBeGreaterThan(3000);
  expect(new Set(addresses.map(({ street, number }) => `${number} ${street}`)).size).toBe(
    addresses.length,
  );

  vi.resetModules();
  const again = await import('./demo-town');
  expect(again.demoTown().addresses).toEqual(addresses);
});

test('a car can drive from every street to every other, one-way streets and bridges included', () => {
  const roads = demoTown().extract.ways.filter(
    ({ tags }) => tags.highway && tags.highway !== 'footway',
  );
  expect(roads.filter(({ tags }) => tags.oneway).length).toBeGreaterThan(3);
  expect(roads.filter(({ tags }) => tags.bridge)).toHaveLength(3);

  const everyNode = new Set(roads.flatMap(({ nodes }) => nodes));
  for (const facing of [(nodes) => nodes, (nodes) => nodes.toReversed()]) {
    const onward = new Map([...everyNode].map((node) => [node, []]));
    for (const { nodes, tags } of roads)
      for (const lane of tags.oneway ? [facing(nodes)] : [nodes, nodes.toReversed()])
        lane.slice(1).forEach((node, index) => onward.get(lane[index]).push(node));
    const reached = new Set([roads[0].nodes[0]]);
    for (const node of reached) for (const next of onward.get(node)) reached.add(next);
    expect(reached.size).toBe(everyNode.size);
  }
});
