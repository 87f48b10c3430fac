import { fireEvent, screen } from '@testing-library/react-native';

import { HEATMAP_COLOR_STOPS } from '../../../constants/heatmap';
import { PALETTES } from '../../../constants/palette';
import { getCell, getRenderedCellNames } from '../../../dev/testing/gridCells';
import {
  getAnnouncements,
  openTool,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function openHeatmap(options) {
  await renderApp(options);
  await openTool('Trends Heatmap');
}

test('gives the highest value the last colour of the scale', async () => {
  await openHeatmap();
  expect(getCell('Fluorine')).toHaveStyle({ backgroundColor: HEATMAP_COLOR_STOPS.at(-1) });
});

test('shows a missing value as a grey cell with a dash', async () => {
  await openHeatmap();
  const cell = screen.getByRole('radio', { name: 'Helium, 2, not determined' });
  expect(cell).toHaveStyle({ backgroundColor: PALETTES.light.surfaceMuted });
  expect(cell).toHaveTextContent('2He—');
});

test.each([
  ['a portrait phone', { width: 390, height: 844 }],
  ['a landscape phone', { width: 844, height: 390 }],
  ['a tablet', { width: 1024, height: 768 }],
])('shows the chosen property in the cells on %s', async (_device, windowSize) => {
  await openHeatmap({ windowSize });
  await pressControl('radio', 'Atomic radius');
  expect(getCell('Iron')).toHaveTextContent(/156$/);
});

test('gives the limits and the unit in the legend', async () => {
  await openHeatmap();
  await pressControl('radio', 'Atomic radius');
  const legend = screen.getByRole('img', { name: /^Colour scale from 31\spm .* to 298\spm/ });
  expect(legend).toHaveTextContent(/31pm298/);
});

test.each([
  ['Ionization energy', 'First ionization energy'],
  ['Atomic radius', 'Calculated atomic radius'],
])('qualifies "%s" as "%s"', async (chipName, expectedText) => {
  await openHeatmap();
  await pressControl('radio', chipName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('explains the trend of the chosen property', async () => {
  await openHeatmap();
  await pressControl('radio', 'Density');
  expect(screen.getByText(/^Density tends to rise down a group/)).toBeOnTheScreen();
});

describe('a tapped cell', () => {
  test('shows its value with the unit', async () => {
    await openHeatmap();
    await pressControl('radio', 'Density');
    await fireEvent.press(getCell('Iron'));
    expect(screen.getByText('7.87 g/cm³')).toBeOnTheScreen();
  });

  test('is announced', async () => {
    await openHeatmap();
    await fireEvent.press(getCell('Iron'));
    expect(getAnnouncements()).toContain('Iron, 26, 1.83');
  });

  test('moves the point on the graph to its atomic number', async () => {
    await openHeatmap();
    const oxygenX = screen.getByTestId('selected-point').props.cx;
    await fireEvent.press(getCell('Iron'));
    expect(screen.getByTestId('selected-point').props.cx).toBeGreaterThan(oxygenX);
  });

  test('has no point on the graph when its value is missing', async () => {
    await openHeatmap();
    await fireEvent.press(getCell('Helium'));
    expect(screen.queryByTestId('selected-point')).toBeNull();
  });

  test('renders only itself and the previous selection', async () => {
    await openHeatmap();
    const renderedNames = await getRenderedCellNames(() => fireEvent.press(getCell('Iron')));
    expect(renderedNames).toEqual(['Oxygen', 'Iron']);
  });

  test('leads to Element Detail', async () => {
    await openHeatmap();
    await fireEvent.press(getCell('Iron'));
    await pressButton('Open details of Iron');
    expect(screen.getByRole('heading', { name: /Iron/ })).toBeOnTheScreen();
  });
});
