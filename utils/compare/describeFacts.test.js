import { getElementBySymbol } from '../dataset/elements';
import { getTranslator } from '../dataset/translations';
import { describeFacts } from './describeFacts';

test.each([
  ['Hg', 'compare.state', 'Liquid', null],
  ['Ds', 'compare.state', null, 'common.notDetermined'],
  ['Ds', 'property.category', 'Transition metal (predicted)', null],
  ['Fe', 'property.electronConfig', '[Ar] 3d⁶ 4s²', null],
  ['Ds', 'property.electronConfig', '[Rn] 5f¹⁴ 6d⁸ 7s²', 'compare.predicted'],
  ['C', 'compare.commonOxidationStates', '−4, +2, +4', null],
  ['Ds', 'compare.commonOxidationStates', null, 'common.notDetermined'],
  ['C', 'property.discoveryYear', 'Known since antiquity', null],
  ['He', 'property.discoveryYear', '1868', null],
])('%s has the %s "%s"', (symbol, labelKey, text, noteKey) => {
  const facts = describeFacts(getElementBySymbol(symbol), getTranslator('en'), 'en');
  expect(facts[labelKey]).toEqual({ text, noteKey });
});
