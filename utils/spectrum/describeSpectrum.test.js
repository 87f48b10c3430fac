import { getElementBySymbol } from '../dataset/elements';
import { getTranslator } from '../dataset/translations';
import { describeSpectrum } from './describeSpectrum';

test.each([
  [
    'H',
    'Emission spectrum of Hydrogen. Strongest lines, in nanometres: 656.3; 486.1; 434.0; 410.2.',
  ],
  ['At', 'No visible lines'],
  ['Og', 'No spectral data'],
])('describes the spectrum of %s', (symbol, expected) => {
  expect(describeSpectrum(getElementBySymbol(symbol), getTranslator('en'), 'en')).toBe(expected);
});
