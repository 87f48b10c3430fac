import { getElement } from '../dataset/elements';
import { getBohrLayout } from './getBohrLayout';

const SMALLEST_DIAGRAM_SIZE = 250;

const { shells } = getElement(118);
const { orbits, electronRadius } = getBohrLayout(shells, SMALLEST_DIAGRAM_SIZE);
const electrons = orbits.flatMap((orbit) => orbit.electrons);

test('puts each shell’s electrons on its orbit', () => {
  expect(orbits.map((orbit) => orbit.electrons.length)).toEqual([2, 8, 18, 32, 32, 18, 8]);
});

test('keeps every electron of oganesson inside the diagram', () => {
  const extent = Math.max(...electrons.map(({ x, y }) => Math.hypot(x, y))) + electronRadius;
  expect(extent).toBeLessThanOrEqual(SMALLEST_DIAGRAM_SIZE / 2);
});

test('leaves a gap between any two electrons of oganesson', () => {
  const distances = electrons.flatMap((first, index) =>
    electrons.slice(index + 1).map((second) => Math.hypot(first.x - second.x, first.y - second.y)),
  );
  expect(Math.min(...distances)).toBeGreaterThan(3 * electronRadius);
});
