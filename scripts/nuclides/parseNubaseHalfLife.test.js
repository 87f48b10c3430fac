import { parseNubaseHalfLife } from './parseNubaseHalfLife';

function parseFields([halfLife, halfLifeUnit, halfLifeUncertainty]) {
  return parseNubaseHalfLife({ name: '3H', halfLife, halfLifeUnit, halfLifeUncertainty });
}

describe('parseNubaseHalfLife', () => {
  test.each([
    { fields: ['6.70', 'h', '0.05'], expected: ['measured', '6.70', 'h'] },
    { fields: ['stbl', '', '>45 Py'], expected: ['stable', '', ''] },
    { fields: ['2#', 'ms', '>260ns'], expected: ['estimated', '2', 'ms'] },
    { fields: ['~3', 's', ''], expected: ['approximate', '3', 's'] },
    { fields: ['>4.6', 'zs', ''], expected: ['lowerLimit', '4.6', 'zs'] },
    { fields: ['<10', 'ps', ''], expected: ['upperLimit', '10', 'ps'] },
    { fields: ['', '', '<26 ns'], expected: ['upperLimit', '26', 'ns'] },
    { fields: ['', '', '>100ns'], expected: ['lowerLimit', '100', 'ns'] },
    { fields: ['', '', ''], expected: ['unknown', '', ''] },
  ])('reads $fields as $expected', ({ fields, expected }) => {
    const [halfLifeKind, halfLifeValue, halfLifeUnit] = expected;
    expect(parseFields(fields)).toEqual({ halfLifeKind, halfLifeValue, halfLifeUnit });
  });

  test('refuses an unknown notation, naming the record', () => {
    expect(() => parseFields(['p-unst', '', ''])).toThrow(
      'NUBASE record 3H: cannot parse the half-life "p-unst"',
    );
  });
});
