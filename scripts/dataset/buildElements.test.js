import { buildElements, readElementTables } from './buildElements';

const tables = readElementTables();

function buildWithRows(fileName, transformRows) {
  return () => buildElements({ ...tables, [fileName]: transformRows(tables[fileName]) });
}

function buildWithIronField(fileName, field, value) {
  return buildWithRows(fileName, (rows) =>
    rows.map((row) => (row.z === '26' ? { ...row, [field]: value } : row)),
  );
}

test('joins the tables by z, whatever the order of their rows', () => {
  const build = buildWithRows('elements/masses.csv', (rows) => [...rows].reverse());
  expect(build()[25]).toMatchObject({ symbol: 'Fe', atomicMass: 55.845 });
});

test('refuses a missing z', () => {
  const build = buildWithRows('elements/masses.csv', (rows) => rows.filter(({ z }) => z !== '26'));
  expect(build).toThrow('elements/masses.csv, row z=26, field z: the row is missing');
});

test('refuses a repeated z', () => {
  const build = buildWithRows('elements/masses.csv', (rows) => [...rows, rows[25]]);
  expect(build).toThrow('elements/masses.csv, row z=26, field z: 26 is repeated');
});

test('refuses a missing text in any language', () => {
  expect(buildWithIronField('element-texts/ja.csv', 'use', '')).toThrow(
    'element-texts/ja.csv, row z=26, field use: the value is missing',
  );
});

test.each([
  ['configurations', 'electronConfig', '[Ar] 3d7 4s2', 'the electrons sum to 27, not 26'],
  ['configurations', 'electronConfig', '[Ar] 3d5 4s3', '4s3 is outside 1 to 2'],
  ['configurations', 'electronConfig', '[Ar] 4s2 3d6', '3d is not in order of n, then l'],
  ['configurations', 'electronConfig', '[Ca] 3d6', '[Ca] is not a noble-gas core'],
  ['configurations', 'electronConfig', 'Ar 3d6 4s2', '"Ar 3d6 4s2" is not a configuration'],
  ['classification', 'gridCol', '7', 'grid row 4, column 7 is also used by z=25'],
  ['classification', 'symbol', 'Mn', 'Mn is also used by z=25'],
  ['classification', 'category', 'metal', '"metal" is not one of'],
  ['masses', 'symbol', 'Co', '"Co" is not one of Fe'],
  ['masses', 'atomicMass', '55,845', '"55,845" is not a number'],
  ['masses', 'uncertainty', '', 'the value is missing'],
  ['bulk-properties', 'density', '7870', '7870 is outside 0.00005 to 23'],
  ['bulk-properties', 'density', '0', '0 is outside 0.00005 to 23'],
  ['phase-transitions', 'boilK', '1000', '1000 is not greater than meltK, 1811'],
  ['ionization-energies', 'ionizationEnergies', '7.9', '7.9 is outside 350 to 100000'],
  ['ionization-energies', 'ionizationEnergies', '1563;762', '762 is not greater than 1563'],
  ['oxidation-states', 'oxidationStates', '2;;3', '"" is not a number'],
  ['oxidation-states', 'oxidationStates', '2.5', '2.5 is not an integer'],
  ['oxidation-states', 'commonOxidationStates', '8', '8 is not in oxidationStates'],
  ['names', 'ko', '', 'the value is missing'],
])('refuses %s.csv with %s "%s"', (tableName, field, value, expectedProblem) => {
  const fileName = `elements/${tableName}.csv`;
  expect(buildWithIronField(fileName, field, value)).toThrow(
    `${fileName}, row z=26, field ${field}: ${expectedProblem}`,
  );
});
