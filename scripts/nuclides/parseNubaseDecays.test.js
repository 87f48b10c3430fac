import { parseNubaseDecays } from './parseNubaseDecays';

describe('parseNubaseDecays', () => {
  test.each([
    ['A=100;SF=5.44e-5 7', 'A=100;SF=5.44e-5'],
    ['B+3p=0.13 +18-8', 'B+3p=0.13'],
    ['B-=100[gs=12,m=88]', 'B-=100'],
    ['B+ ?; p~100', 'B+?;p~100'],
    ['B+= ?;A=?', 'B+=?;A=?'],
    ['B-=100#;A~7.7e-9#', 'B-#100;A#7.7e-9'],
    ['24Ne+26Ne<2.78e-10', '24Ne+26Ne<2.78e-10'],
    ['', ''],
  ])('normalises %j to %j', (text, branches) => {
    expect(parseNubaseDecays(text)).toEqual({ abundancePct: '', branches });
  });

  test('separates the abundance from the branches', () => {
    expect(parseNubaseDecays('IS=15.00 14;A=100')).toEqual({
      abundancePct: '15.00',
      branches: 'A=100',
    });
  });

  test('refuses an entry in an unknown notation', () => {
    expect(() => parseNubaseDecays('B+p ? 2p ?')).toThrow('"B+p ? 2p ?"');
  });
});
