import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { enterText, openTool, pressButton } from '../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { getTranslator } from '../../../utils/dataset/translations';

const GRAMS_LABEL = 'Grams of H₂O';
const MOLES_LABEL = 'Moles of H₂O';

async function openConverter() {
  await renderApp();
  await openTool('Molar Mass');
  await enterText('Formula', 'H2O');
  await pressButton('Calculate');
}

test.each([
  [GRAMS_LABEL, '36.03', MOLES_LABEL, '2'],
  [MOLES_LABEL, '0.5', GRAMS_LABEL, '9.0075'],
])('%s "%s" gives %s "%s"', async (typedLabel, typedText, otherLabel, expectedText) => {
  await openConverter();
  await enterText(typedLabel, typedText);
  expect(screen.getByLabelText(otherLabel)).toHaveDisplayValue(expectedText);
});

test('German reads and writes a decimal comma', async () => {
  const t = getTranslator('de');
  await renderApp({ locale: 'de-DE' });
  await fireEvent.press(screen.getByLabelText(new RegExp(`^${t('tabs.tools')}`)));
  await pressButton(/^Molare Masse/);
  await enterText('Formel', 'H2O');
  await pressButton('Berechnen');
  await enterText('Mol H₂O', '0,5');
  expect(screen.getByLabelText('Gramm H₂O')).toHaveDisplayValue('9,0075');
});

test.each([
  ['-1', 'An amount can’t be negative'],
  ['5 g', 'Enter a number without a unit, such as 2.5'],
  ['1e99', 'Enter an amount between 10⁻³⁰ and 10³⁰'],
  ['1,250', /^Decimals or thousands\?/],
])('"%s" replaces the converted value with its message', async (typedText, expectedMessage) => {
  await openConverter();
  await enterText(GRAMS_LABEL, '1');
  await enterText(GRAMS_LABEL, typedText);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText(MOLES_LABEL)).toHaveDisplayValue('');
});

test('a decimal mark alone is not yet an error', async () => {
  await openConverter();
  await enterText(GRAMS_LABEL, '.');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a long result limits its text size, so that its exponent stays in the field', async () => {
  await openConverter();
  await enterText(GRAMS_LABEL, '1e-12');
  expect(screen.getByLabelText(MOLES_LABEL).props.maxFontSizeMultiplier).toBeLessThan(1.5);
});

test('the fields scroll to the top when the keyboard opens', async () => {
  const fieldsY = 600;
  await openConverter();
  View.prototype.measureLayout.mockImplementationOnce((_parent, onSuccess) =>
    onSuccess(0, fieldsY),
  );
  await fireEvent(screen.getByLabelText(GRAMS_LABEL), 'focus');
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  await advanceTime(200);
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: fieldsY - SPACING.sm,
    animated: true,
  });
});
