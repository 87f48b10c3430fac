import { getIsotopes } from '../dataset/nuclides';
import { summarizeIsotopes } from './summarizeIsotopes';

const getMassNumbers = (isotopes) => isotopes.map(({ massNumber }) => massNumber);

test('counts the ten stable isotopes of tin', () => {
  expect(summarizeIsotopes(50).stableCount).toBe(10);
});

test('lists radioactive isotopes that have an abundance as natural', () => {
  expect(getMassNumbers(summarizeIsotopes(92).natural)).toEqual([234, 235, 238]);
});

test('does not count Ta-180m as another known isotope', () => {
  expect(summarizeIsotopes(73).knownCount).toBe(getIsotopes(73).length - 1);
});

test('lists the three longest-lived isotopes by mass number', () => {
  expect(getMassNumbers(summarizeIsotopes(43).longestLived)).toEqual([97, 98, 99]);
});
