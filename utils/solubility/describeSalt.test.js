import { getSolubilityCell, getSolubilityCells } from '../dataset/solubility';
import { getTranslator } from '../dataset/translations';
import { formatKsp, formatSolubilities, getSaltLabel, getSaltName } from './describeSalt';

const t = getTranslator('en');
const LEAD_IODIDE = getSolubilityCell('Pb^2+', 'I^-');
const SILVER_CHLORIDE = getSolubilityCell('Ag^+', 'Cl^-');

test.each([
  ['en', 'Silver chloride'],
  ['zh-Hant', '氯化銀'],
  ['ja', '塩化銀'],
  ['fr', 'Chlorure d’argent'],
  ['de', 'Silberchlorid'],
  ['es', 'Cloruro de plata'],
  ['ko', '염화 은'],
])('AgCl in %s is %s', (language, expectedName) => {
  expect(getSaltName(SILVER_CHLORIDE, getTranslator(language))).toBe(expectedName);
});

test('every key that a cell refers to has a string', () => {
  const texts = getSolubilityCells().flatMap((cell) => [
    getSaltLabel(cell, t),
    t(`solubility.classBasis.${cell.classBasis}`),
    cell.kspSource && t(`solubility.kspSource.${cell.kspSource}`),
    cell.note && t(`solubility.note.${cell.note}`),
  ]);
  expect(texts.filter((text) => text?.includes('[missing'))).toEqual([]);
});

test('a label names both ions and the class', () => {
  expect(getSaltLabel(SILVER_CHLORIDE, t)).toBe('Silver chloride, Ag⁺ and Cl⁻: Insoluble');
});

test('Ksp keeps a published trailing zero', () => {
  expect(formatKsp(LEAD_IODIDE, 'de')).toBe('9,80\u00A0×\u00A010⁻⁹');
});

test('the measured solubility comes before the molar one', () => {
  expect(formatSolubilities(LEAD_IODIDE, t, 'en')).toEqual([
    '0.076 g/100 g water',
    '≈\u00A00.0016\u00A0mol/L',
  ]);
});

test('a molar solubility below 0.001 mol/L is in scientific notation', () => {
  expect(formatSolubilities(SILVER_CHLORIDE, t, 'en')).toEqual([
    '≈\u00A01.3\u00A0×\u00A010⁻⁵\u00A0mol/L',
  ]);
});
