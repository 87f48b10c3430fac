import { getNuclide } from '../dataset/nuclides';
import { getDominantBranch } from './getDominantBranch';
import { parseBranches } from './parseBranches';

describe('getDominantBranch, on branches from NUBASE2020', () => {
  test.each([
    ['the largest ratio wins, wherever it is listed (Au-177)', 'A=40;B+=60', 'B+'],
    ['an unobserved branch gets the remainder (Po-197)', 'B+?;A=44', 'B+'],
    ['a remainder below a measured ratio loses (Ir-167)', 'A=43.5;p=38.6;B+?', 'A'],
    ['an unobserved branch listed first can lose (Rb-73)', 'B+?;p~100', 'p'],
    ['an upper limit caps a branch (Fm-241)', 'SF=?;A<14;B+<12', 'SF'],
    ['an upper limit can hold the remainder (Np-230)', 'B+<97;A>3', 'B+'],
    ['observed fission outranks unobserved alpha decay (Db-266)', 'A?;SF=?;B+?', 'SF'],
    ['unobserved beta decay listed first wins (Tl-186)', 'B+?;A=?', 'B+'],
    ['the first of equal branches wins (Pu-229)', 'A~50;B+~50;SF<7', 'A'],
    ['e+ and EC are parts of B+ (Co-58)', 'B+=100;e+=14.79;EC=85.21', 'B+'],
    ['EC is a branch of its own without B+ (Ta-180)', 'EC=85;B-=15', 'EC'],
    ['a minor delayed emission leaves the beta decay (He-8)', 'B-=100;B-n=16;B-t=0.9', 'B-'],
    ['a delayed emission in most decays wins (N-17)', 'B-=100;B-n=95.1;B-A=0.0025', 'B-n'],
    ['an unobserved delayed emission never wins (Mg-38)', 'B-#100;B-n?;B-2n?', 'B-'],
  ])('%s', (_, text, expectedMode) => {
    const nuclide = { halfLifeKind: 'measured', branches: parseBranches(text) };
    expect(getDominantBranch(nuclide).mode).toBe(expectedMode);
  });

  test('returns null for the stable Xe-124, which lists a branch', () => {
    expect(getDominantBranch(getNuclide(54, 124))).toBeNull();
  });

  test('returns null for a nuclide with no branches', () => {
    expect(getDominantBranch({ halfLifeKind: 'unknown', branches: [] })).toBeNull();
  });
});
