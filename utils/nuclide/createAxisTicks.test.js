import { createAxisTicks } from './createAxisTicks';

const getValues = (options) => createAxisTicks(options).map((tick) => tick.value);

test.each([
  [0.5, [8, 9, 10, 11, 12]],
  [1.5, [8, 10, 12]],
  [3, [10]],
])('a spacing of %d cells gives the ticks %j', (minSpacing, expectedValues) => {
  expect(getValues({ min: 8, max: 12, minSpacing, magicNumbers: [] })).toEqual(expectedValues);
});

test('a magic number replaces the round value that it would touch', () => {
  expect(createAxisTicks({ min: 60, max: 100, minSpacing: 12, magicNumbers: [82] })).toEqual([
    { value: 60, isMagic: false },
    { value: 82, isMagic: true },
    { value: 100, isMagic: false },
  ]);
});
