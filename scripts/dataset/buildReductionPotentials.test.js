import { buildReductionPotentials } from './buildReductionPotentials';

const ZINC = {
  series: 'metal',
  z: '30',
  species: 'Zn',
  state: 's',
  ion: 'Zn^2+',
  electronCount: '2',
  e0V: '-0.7618',
  reactsWithWater: 'false',
};
const COPPER = { ...ZINC, z: '29', species: 'Cu', ion: 'Cu^2+', e0V: '0.34' };

test('ranks by potential, whatever the row order', () => {
  expect(buildReductionPotentials([COPPER, ZINC]).metal).toMatchObject([
    { species: 'Zn', rank: 1 },
    { species: 'Cu', rank: 2 },
  ]);
});

test.each([
  [{ series: 'alkali' }, 'row Zn, field series'],
  [{ e0V: '-7.618' }, 'row Zn, field e0V'],
  [{ e0V: '' }, 'row Zn, field e0V'],
  [{ state: 'solid' }, 'row Zn, field state'],
  [{ ion: 'Zn^3+' }, 'row Zn, field ion'],
  [{ ion: 'Cu^2+' }, 'row Zn, field ion'],
  [{ species: 'H2', ion: 'H^+' }, 'row H2, field e0V'],
])('rejects a row with %j', (fields, expectedMessage) => {
  expect(() => buildReductionPotentials([{ ...ZINC, ...fields }])).toThrow(expectedMessage);
});

test.each(['z', 'e0V'])('rejects a duplicate %s', (field) => {
  const rows = [ZINC, { ...COPPER, [field]: ZINC[field] }];
  expect(() => buildReductionPotentials(rows)).toThrow(`row Cu, field ${field}`);
});
