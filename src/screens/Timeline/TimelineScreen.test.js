import { fireEvent, screen } from '@testing-library/react-native';

import { getCell, getCellNames, getRenderedCellNames } from '../../../dev/testing/gridCells';
import {
  getAnnouncements,
  openTool,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const getSlider = () => screen.getByRole('slider', { name: 'Year' });

beforeEach(async () => {
  await renderApp();
  await openTool('Discovery Timeline');
});

test('opens on the 63 elements of 1869', () => {
  expect(screen.getByRole('radio', { name: 'Mendeleev 1869' })).toBeChecked();
  expect(getCellNames(/, \d+, (Discovered in|Known since)/)).toHaveLength(63);
});

test.each([
  ['Oxygen', '8O1774'],
  ['Iron', '26Feanc.'],
  ['Gallium', '31Ga?'],
])('the cell of %s reads "%s"', (name, expectedText) => {
  expect(getCell(name)).toHaveTextContent(expectedText);
});

test('announces the count of a new year', async () => {
  await pressControl('radio', 'Complete 2010');
  expect(getAnnouncements()).toContain('By 2010, 118 of 118 elements were known.');
});

test('names the latest discovery and its discoverers', () => {
  expect(screen.getByText('Latest discovery: 1868')).toBeOnTheScreen();
  expect(screen.getByText('Pierre Janssen, Norman Lockyer')).toBeOnTheScreen();
});

test('lists the ancient elements before the first dated discovery', async () => {
  await fireEvent(getSlider(), 'keyDown', { nativeEvent: { key: 'Home' }, preventDefault() {} });
  expect(screen.getAllByRole('button', { name: /^Open details of/ })).toHaveLength(11);
});

test('shows the discovery of a tapped element', async () => {
  await fireEvent.press(getCell('Gallium'));
  expect(screen.getByRole('heading', { name: 'Discovered in 1875' })).toBeOnTheScreen();
});

test('returns to the latest discovery when the year changes', async () => {
  await fireEvent.press(getCell('Gallium'));
  await pressButton('Next year');
  expect(screen.getByText('Latest discovery: 1868')).toBeOnTheScreen();
});

test('a slider step renders only the cells that change', async () => {
  const stepBack = () => pressButton('Previous year');
  expect(await getRenderedCellNames(stepBack)).toEqual([]); // 1868
  expect(await getRenderedCellNames(stepBack)).toEqual(['Helium']); // 1867
});
