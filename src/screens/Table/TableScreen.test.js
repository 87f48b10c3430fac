import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  createGestureController,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { PALETTES } from '../../../constants/palette';
import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const IRON_LABEL = 'Iron, 26, transition metal';
const ELEMENT_LABEL_PATTERN = /^\w+, \d+, /;

const getCell = (name) => screen.getByRole('button', { name });
const getGesture = (name) => createGestureController(getByGestureTestId(`periodic-grid-${name}`));

function getCameraTransform() {
  const [layer] = screen.getByTestId('periodic-grid').children;
  return Object.assign({}, ...getAnimatedStyle(layer).transform);
}

async function zoomIn(pressCount) {
  for (let index = 0; index < pressCount; index += 1) await pressButton('Zoom in');
  await advanceTime(300);
}

async function startGesture(name, updateEvent) {
  const gesture = getGesture(name);
  await act(() => {
    gesture.begin();
    gesture.activate();
    gesture.update(updateEvent);
  });
  await advanceTime(50);
  return gesture;
}

describe('the grid', () => {
  test('has a cell for each of the 118 elements', async () => {
    await renderApp();
    expect(screen.getAllByRole('button', { name: ELEMENT_LABEL_PATTERN })).toHaveLength(118);
  });

  test('shows number, symbol and mass in a cell', async () => {
    await renderApp();
    expect(getCell(IRON_LABEL)).toHaveTextContent('26Fe55.85');
  });

  test('orders the cells row by row', async () => {
    await renderApp();
    const cells = screen.getAllByRole('button', { name: ELEMENT_LABEL_PATTERN });
    expect(cells.indexOf(getCell(/^Hafnium/))).toBe(cells.indexOf(getCell(/^Barium/)) + 1);
  });

  test('marks a predicted category in the label', async () => {
    await renderApp();
    expect(getCell('Oganesson, 118, noble gas (predicted)')).toBeOnTheScreen();
  });
});

describe.each([
  ['portrait', { width: 390, height: 844 }],
  ['landscape', { width: 844, height: 390 }],
  ['portrait on a tablet', { width: 768, height: 1024 }],
])('the legend in %s', (_orientation, windowSize) => {
  test('turns the cells of other categories neutral', async () => {
    await renderApp({ windowSize });
    await pressControl('checkbox', 'Noble gas');
    expect(getCell(IRON_LABEL)).toHaveStyle({ backgroundColor: PALETTES.light.surfaceMuted });
    expect(getCell(/^Neon/)).toHaveStyle({
      backgroundColor: PALETTES.light.category.nobleGas.fill,
    });
  });

  test('clears the highlight at a second press', async () => {
    await renderApp({ windowSize });
    await pressControl('checkbox', 'Noble gas');
    await pressControl('checkbox', 'Noble gas');
    const { fill } = PALETTES.light.category.transitionMetal;
    expect(getCell(IRON_LABEL)).toHaveStyle({ backgroundColor: fill });
  });
});

test('a tablet in portrait has the legend inside the grid', async () => {
  await renderApp({ windowSize: { width: 768, height: 1024 } });
  const grid = within(screen.getByTestId('periodic-grid'));
  expect(grid.getByRole('checkbox', { name: 'Noble gas' })).toBeOnTheScreen();
});

describe('zoom', () => {
  test('shows names and five digits once they fit', async () => {
    await renderApp();
    await zoomIn(2);
    expect(getCell(IRON_LABEL)).toHaveTextContent('26FeIron55.845');
  });

  test('returns to the whole table with the fit button', async () => {
    await renderApp();
    await zoomIn(1);
    await pressButton('Fit to screen');
    await advanceTime(300);
    expect(getCameraTransform()).toEqual({ translateX: 0, translateY: 0, scale: 1 });
  });

  test('follows a pinch with no React render', async () => {
    const { onCommit } = await renderApp();
    onCommit.mockClear();
    await startGesture('pinch', { scale: 2, focalX: 100, focalY: 0 });
    expect(getCameraTransform()).toMatchObject({ scale: 2, translateX: -100 });
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('follows a pan with no React render', async () => {
    const { onCommit } = await renderApp();
    await zoomIn(1);
    const { translateX } = getCameraTransform();
    onCommit.mockClear();
    await startGesture('pan', { translationX: -40, translationY: 0 });
    expect(getCameraTransform().translateX).toBeCloseTo(translateX - 40);
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('does not open the cell on which a pan ends', async () => {
    await renderApp();
    const pan = await startGesture('pan', { translationX: -40, translationY: 0 });
    await act(() => pan.end({ velocityX: 0, velocityY: 0 }));
    await pressButton(IRON_LABEL);
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  test('brings a focused cell into view', async () => {
    await renderApp();
    await zoomIn(2);
    await fireEvent(getCell(/^Hydrogen/), 'focus');
    await advanceTime(300);
    const { translateX, translateY } = getCameraTransform();
    expect(Math.hypot(translateX, translateY)).toBe(0);
  });
});

describe('the list', () => {
  test('replaces the grid when it is chosen', async () => {
    await renderApp();
    await pressControl('radio', 'List');
    const row = within(getCell('Hydrogen, 1, nonmetal'));
    expect(row.getByText('Nonmetal')).toBeOnTheScreen();
  });

  test('is virtualised', async () => {
    await renderApp();
    await pressControl('radio', 'List');
    expect(screen.queryByRole('button', { name: /^Oganesson/ })).toBeNull();
  });

  test('opens first when it is the default view', async () => {
    await renderApp({ records: { settings: { defaultView: 'list' } } });
    expect(screen.getByRole('radio', { name: 'List' })).toBeChecked();
  });
});

test('the view toggle does not grow, which on a phone would leave the title no width', async () => {
  await renderApp();
  expect(screen.getByRole('radio', { name: 'Grid' })).not.toHaveStyle({ flexGrow: 1 });
});
