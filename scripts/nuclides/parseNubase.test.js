import { parseNubase } from './parseNubase';

// Records from NUBASE2020, unchanged.
const RECORDS = {
  neutron:
    '001 0000   1n       8071.3181     0.0004                              609.8    s 0.6    1/2+*         06          1932 B-=100',
  undiscoveredLi3:
    '003 0030   3Li     28670#      2000#                                  p-unst            3/2-#         98               p ?',
  excitedTa180n:
    '180 0732   180Tan -47481.2        2.1      1452.39       0.22          31.2   us 1.4    15-           15          1996 IT=100',
  h3: '003 0010   3H      14949.81090    0.00008                              12.32   y 0.02   1/2+*         00          1934 B-=100',
  he3: '003 0020   3He     14931.21888    0.00006                             stbl              1/2+*         98          1934 IS=0.0002 2',
  h4: '004 0010   4H      24620        100                                   139     ys 10     2-            98          1981 n=100',
  ta180m:
    '180 0731   180Tam -48858.3        1.6        75.3        1.4     RQ   stbl       >45 Py 9-            15          1940 IS=0.01201 32;B- ?',
  pt182:
    '182 0780   182Pt  -36168         13                                     2.67   m 0.12   0+            15          1963 B+=0.962 2;A=0.038 2',
};

describe('parseNubase', () => {
  test('converts a record to a row', () => {
    expect(parseNubase(`# Header\n${RECORDS.h3}\n`)).toEqual([
      {
        z: '1',
        massNumber: '3',
        isIsomer: 'false',
        halfLifeKind: 'measured',
        halfLifeValue: '12.32',
        halfLifeUnit: 'y',
        abundancePct: '',
        branches: 'B-=100',
      },
    ]);
  });

  test.each(['neutron', 'undiscoveredLi3', 'excitedTa180n'])('leaves out the record %s', (key) => {
    expect(parseNubase(RECORDS[key])).toEqual([]);
  });

  test('keeps an isomer that has a natural abundance', () => {
    expect(parseNubase(RECORDS.ta180m)).toMatchObject([
      { isIsomer: 'true', abundancePct: '0.01201' },
    ]);
  });

  test('orders the rows by atomic number first', () => {
    const rows = parseNubase([RECORDS.h3, RECORDS.he3, RECORDS.h4].join('\n'));
    expect(rows.map(({ z, massNumber }) => `${z}-${massNumber}`)).toEqual(['1-3', '1-4', '2-3']);
  });

  test('corrects a misprinted ratio', () => {
    expect(parseNubase(RECORDS.pt182)[0].branches).toBe('B+=99.962;A=0.038');
  });
});
