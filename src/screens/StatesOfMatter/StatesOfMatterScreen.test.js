import { fireEvent, screen } from '@testing-library/react-native';

import { getCell, getCellNames, getRenderedCellNames } from '../../../dev/testing/gridCells';
import {
  getAnnouncements,
  openTool,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const LIQUID_LABEL_PATTERN = /, \d+, Liquid$/;

beforeEach(async () => {
  await renderApp();
  await openTool('States of Matter');
});

test('at 298.15 K exactly bromine and mercury are liquid', () => {
  expect(getCellNames(LIQUID_LABEL_PATTERN)).toEqual(['Bromine', 'Mercury']);
});

test('gives the state as text in the cell', () => {
  expect(getCell('Bromine')).toHaveTextContent('35Br(l)');
});

test('counts the elements in each state', () => {
  expect(screen.getByRole('img', { name: /Solid: 84, liquid: 2, gas: 11/ })).toHaveTextContent(
    /Solid \(s\)84Liquid \(l\)2Gas \(g\)11Unknown \(\?\)21/,
  );
});

test('a preset moves the slider, which gives K and °C', async () => {
  await pressControl('radio', 'Water boils');
  expect(screen.getByRole('slider', { name: 'Temperature' })).toHaveAccessibilityValue({
    text: /^373\.15\sK \(100\s°C\)$/,
  });
});

test('announces the counts at a new temperature', async () => {
  await pressControl('radio', 'Absolute zero');
  expect(getAnnouncements().at(-1)).toMatch(/^0\sK .* liquid: 1, gas: 0/);
});

test('helium alone is liquid at absolute zero', async () => {
  await pressControl('radio', 'Absolute zero');
  expect(getCellNames(LIQUID_LABEL_PATTERN)).toEqual(['Helium']);
});

test.each([
  ['Carbon', 'Sublimation point'],
  ['Helium', 'Boiling point'],
])('shows %s with a "%s" and no melting point', async (name, expectedTransition) => {
  await fireEvent.press(getCell(name));
  expect(screen.getByText(expectedTransition)).toBeOnTheScreen();
  expect(screen.queryByText('Melting point')).toBeNull();
});

test('a slider step renders only the cells that change', async () => {
  const stepUp = () => pressButton('Raise the temperature');
  expect(await getRenderedCellNames(stepUp)).toEqual([]); // 300 K
  expect(await getRenderedCellNames(stepUp)).toEqual(['Gallium', 'Caesium']); // 305 K
});
