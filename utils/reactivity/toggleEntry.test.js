import { getReductionPotentials } from '../dataset/reductionPotentials';
import { toggleEntry } from './toggleEntry';

const [lithium, potassium, barium] = getReductionPotentials('metal');
const [fluorine] = getReductionPotentials('halogen');

test.each([
  ['adds a second entry', [lithium], potassium, [lithium, potassium]],
  ['removes a selected entry', [lithium, potassium], lithium, [potassium]],
  ['replaces the older of two entries', [lithium, potassium], barium, [potassium, barium]],
  ['starts again in the other series', [lithium, potassium], fluorine, [fluorine]],
])('%s', (_description, selectedEntries, entry, expectedEntries) => {
  expect(toggleEntry(selectedEntries, entry)).toEqual(expectedEntries);
});
