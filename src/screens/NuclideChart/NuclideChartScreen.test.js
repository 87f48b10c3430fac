import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  createGestureController,
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import {
  enterText,
  getAnnouncements,
  openTool,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const SETTLE_MS = 300;

const getChart = () => screen.getByTestId('nuclide-chart');
const getCard = () => screen.getByTestId('nuclide-card');
const getCameraTransform = () =>
  Object.assign({}, ...getAnimatedStyle(getChart().children[0]).transform);
const getViewportSize = () => Object.assign({}, ...getChart().props.style);

async function openChart(options) {
  const app = await renderApp(options);
  await openTool('Nuclide Chart');
  return app;
}

async function goTo(query) {
  await pressButton('Go to nuclide');
  await enterText('Nuclide', query);
  await pressButton('Go');
  await advanceTime(SETTLE_MS);
}

/** Taps at an offset, in points, from the middle of the chart's viewport. */
async function tapChart(offsetX, offsetY) {
  const { width, height } = getViewportSize();
  const point = { x: width / 2 + offsetX, y: height / 2 + offsetY };
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...point, state }));
  await act(() => fireGestureHandler(getByGestureTestId('nuclide-chart-tap'), events));
  await advanceTime(SETTLE_MS);
}

async function startGesture(name, updateEvent) {
  const gesture = createGestureController(getByGestureTestId(`nuclide-chart-${name}`));
  await act(() => {
    gesture.begin();
    gesture.activate();
    gesture.update(updateEvent);
  });
  await advanceTime(50);
}

describe('the chart', () => {
  test('has no cell label while it is fitted', async () => {
    await openChart();
    expect(within(getChart()).queryAllByText(/./)).toEqual([]);
  });

  test('labels a cell with its decay mode once that fits', async () => {
    await openChart();
    await goTo('U-238');
    expect(getChart()).toHaveTextContent(/U238 αU239 β⁻/);
  });

  test('labels no cell outside the viewport', async () => {
    await openChart();
    await goTo('U-238');
    expect(within(getChart()).queryByText('Fe')).toBeNull();
  });

  test('hides the magic-number lines when the switch is turned off', async () => {
    await openChart();
    expect(screen.getByTestId('magic-number-lines')).toBeOnTheScreen();
    await pressControl('switch', 'Magic numbers');
    expect(screen.getByRole('switch', { name: 'Magic numbers' })).not.toBeChecked();
    expect(screen.queryByTestId('magic-number-lines')).toBeNull();
  });

  test('follows a pinch with no React render', async () => {
    const { onCommit } = await openChart();
    await advanceTime(SETTLE_MS);
    onCommit.mockClear();
    await startGesture('pinch', { scale: 2, focalX: 100, focalY: 0 });
    expect(getCameraTransform()).toMatchObject({ scale: 2, translateX: -100 });
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('follows a pan with no React render', async () => {
    const { onCommit } = await openChart();
    await goTo('Fe-56');
    const { translateX } = getCameraTransform();
    onCommit.mockClear();
    await startGesture('pan', { translationX: -40, translationY: 0 });
    expect(getCameraTransform().translateX).toBeCloseTo(translateX - 40);
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('keeps the same nuclide in the middle after a rotation', async () => {
    await openChart();
    await goTo('Sn-120');
    await act(() =>
      Dimensions.set({ window: { ...Dimensions.get('window'), width: 844, height: 390 } }),
    );
    await advanceTime(SETTLE_MS);
    await tapChart(48, 0);
    expect(getCard()).toHaveTextContent(/Tin-121/);
  });
});

describe('the selection', () => {
  test('moves to a tapped cell', async () => {
    await openChart();
    await goTo('K-39');
    await tapChart(48, 0);
    expect(getCard()).toHaveTextContent(/Potassium-40/);
  });

  test('shows half-life, abundance and branches', async () => {
    await openChart();
    await goTo('K-40');
    expect(getCard()).toHaveTextContent(/1.248 × 10⁹ years.*0.0117%.*β⁻ 89.28%.*β⁺ 10.72%/);
  });

  test('shows an unknown half-life as not determined', async () => {
    await openChart();
    await goTo('Li-12');
    expect(getCard()).toHaveTextContent(/Half-lifenot determined/);
  });

  test('is announced after a step', async () => {
    await openChart();
    await goTo('C-13');
    await pressButton('More neutrons');
    expect(getAnnouncements().at(-1)).toBe('Carbon-14, half-life 5700 years, β⁻ decay');
  });

  test('cannot step off the chart', async () => {
    await openChart();
    await goTo('H-1');
    expect(screen.getByRole('button', { name: 'Fewer protons' })).toBeDisabled();
  });

  test('leads to Element Detail', async () => {
    await openChart();
    await pressButton('Uranium-238. Open details of Uranium');
    expect(screen.getByRole('heading', { name: /^Uranium/ })).toBeOnTheScreen();
  });
});

describe('Go to', () => {
  test.each(['U-235', '235U', 'u235'])('accepts %s', async (query) => {
    await openChart();
    await goTo(query);
    expect(getCard()).toHaveTextContent(/Uranium-235/);
  });

  test('keeps a refused query beside its error', async () => {
    await openChart();
    await goTo('iron');
    expect(screen.getByRole('alert')).toHaveTextContent('Add the mass number, as in Fe-56');
    expect(screen.getByLabelText('Nuclide')).toHaveDisplayValue('iron');
  });

  test('selects an example', async () => {
    await openChart();
    await pressButton('Go to nuclide');
    await pressButton('I-131');
    expect(getCard()).toHaveTextContent(/Iodine-131/);
  });
});

describe('the decay chain', () => {
  test('lists every nuclide with its half-life', async () => {
    await openChart();
    await goTo('Sr-90');
    await pressButton('Decay chain to ⁹⁰Zr');
    const labels = screen.getAllByRole('listitem').map((item) => item.props['aria-label']);
    expect(labels).toEqual([
      'Strontium-90, half-life 28.91 years, β⁻ decay',
      'Yttrium-90, half-life 64.05\u00A0h, β⁻ decay',
      'Zirconium-90, stable',
    ]);
  });

  test('is drawn on the chart while it is expanded', async () => {
    await openChart();
    await pressButton('Decay chain to ²⁰⁶Pb');
    expect(screen.getByTestId('decay-chain-path')).toBeOnTheScreen();
    await pressButton('Decay chain to ²⁰⁶Pb');
    expect(screen.queryByTestId('decay-chain-path')).toBeNull();
  });

  test('follows the selection', async () => {
    await openChart();
    await pressButton('Decay chain to ²⁰⁶Pb');
    await goTo('Og-294');
    expect(screen.getByText(/^Ends in the fission of ²⁸²Cn/)).toBeOnTheScreen();
  });

  test('is not offered for a stable nuclide', async () => {
    await openChart();
    await goTo('Pb-208');
    expect(screen.queryByRole('button', { name: /^Decay chain/ })).toBeNull();
  });
});
