import { getTranslator } from '../dataset/translations';
import { describeQueryError } from './describeQueryError';
import { parseNuclideQuery } from './parseNuclideQuery';

test.each([
  ['', 'Type a nuclide, such as U-238'],
  ['U'.repeat(41), 'Use at most 40 characters'],
  ['U-238 Pb-206', 'Type one element and one mass number, such as U-238'],
  ['238', 'Add the element, as in U-238'],
  ['Xx-12', 'No element has that symbol or name'],
  ['iron', 'Add the mass number, as in Fe-56'],
  ['C-40', 'That isotope is not known. Carbon has mass numbers between 8 and 22'],
  ['Tc-99m', 'The chart shows ground states only. Try Tc-99'],
])('the query "%s" gives "%s"', (query, expectedMessage) => {
  const { error } = parseNuclideQuery(query);
  expect(describeQueryError(error, getTranslator('en'), 'en')).toBe(expectedMessage);
});
