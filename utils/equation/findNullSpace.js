import { Fraction } from 'fraction.js';

function isZero(fraction) {
  return fraction.n === 0n;
}

/** Brings `rows` to reduced row echelon form in place, and returns each pivot's column index. */
function reduceRows(rows, columnCount) {
  const pivotColumns = [];
  for (let column = 0; column < columnCount; column += 1) {
    const rank = pivotColumns.length;
    const pivotIndex = rows.findIndex((row, index) => index >= rank && !isZero(row[column]));
    if (pivotIndex === -1) continue;

    const pivot = rows[pivotIndex][column];
    const pivotRow = rows[pivotIndex].map((entry) => (isZero(entry) ? entry : entry.div(pivot)));
    rows[pivotIndex] = rows[rank];
    rows[rank] = pivotRow;
    for (const row of rows) {
      const factor = row[column];
      if (row === pivotRow || isZero(factor)) continue;
      for (let index = column; index < columnCount; index += 1) {
        if (!isZero(pivotRow[index])) row[index] = row[index].sub(pivotRow[index].mul(factor));
      }
    }
    pivotColumns.push(column);
  }
  return pivotColumns;
}

function scaleToSmallestIntegers(vector) {
  const divisor = vector.reduce((gcd, entry) => gcd.gcd(entry));
  return vector.map((entry) => entry.div(divisor)).map(({ s, n }) => s * n);
}

/**
 * Returns a basis of the solutions of `matrix` × x = 0, in exact arithmetic. `matrix` holds rows of
 * integers; each basis vector holds BigInts with no common divisor.
 */
export function findNullSpace(matrix) {
  const zero = new Fraction(0);
  const rows = matrix.map((row) => row.map((entry) => (entry === 0 ? zero : new Fraction(entry))));
  const columns = matrix[0].map((_entry, column) => column);
  const pivotColumns = reduceRows(rows, columns.length);

  return columns
    .filter((column) => !pivotColumns.includes(column))
    .map((freeColumn) => {
      const vector = columns.map(() => zero);
      vector[freeColumn] = new Fraction(1);
      pivotColumns.forEach((column, rowIndex) => {
        vector[column] = rows[rowIndex][freeColumn].neg();
      });
      return scaleToSmallestIntegers(vector);
    });
}
