import { getSolubilityGrid } from './getSolubilityGrid';

test('the rows are anions and the columns cations', () => {
  const { rowIons, columnIons, rows } = getSolubilityGrid(false);
  expect(rows[rowIons.indexOf('Cl^-')][columnIons.indexOf('Ag^+')].formula).toBe('AgCl');
});

test('the transposed rows are cations and the columns anions', () => {
  const { rowIons, columnIons, rows } = getSolubilityGrid(true);
  expect(rows[rowIons.indexOf('Ag^+')][columnIons.indexOf('Cl^-')].formula).toBe('AgCl');
});
