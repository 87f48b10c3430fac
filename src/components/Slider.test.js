import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../../dev/testing/interactions';
import { advanceTime } from '../../dev/testing/renderApp';
import { Slider } from './Slider';

// In Jest the slider is as wide as the window, 390 points.
const VALUES = [0, 1, 10, 100, 1000];

const getSlider = () => screen.getByRole('slider', { name: 'Length' });

async function renderSlider(value) {
  const onChange = jest.fn();
  await render(
    <GestureHandlerRootView>
      <Slider
        testID="slider"
        label="Length"
        decrementLabel="Shorter"
        incrementLabel="Longer"
        values={VALUES}
        value={value}
        valueText={`${value} m`}
        ticks={[]}
        onChange={onChange}
      />
    </GestureHandlerRootView>,
  );
  return onChange;
}

async function performGesture(name, events) {
  await act(() => fireGestureHandler(getByGestureTestId(`slider-${name}`), events));
  await advanceTime(50);
}

test('gives a screen reader its range and value text', async () => {
  await renderSlider(10);
  expect(getSlider()).toHaveAccessibilityValue({ min: 0, max: 1000, now: 10, text: '10 m' });
});

test.each([
  ['increment', 100],
  ['decrement', 1],
])('the %s action selects %d', async (actionName, expectedValue) => {
  const onChange = await renderSlider(10);
  await fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test.each([
  ['ArrowRight', 100],
  ['ArrowDown', 1],
  ['PageUp', 1000],
  ['Home', 0],
  ['End', 1000],
])('the %s key selects %d', async (key, expectedValue) => {
  const onChange = await renderSlider(10);
  await fireEvent(getSlider(), 'keyDown', { nativeEvent: { key }, preventDefault: jest.fn() });
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('the Tab key keeps its default action', async () => {
  await renderSlider(10);
  const preventDefault = jest.fn();
  await fireEvent(getSlider(), 'keyDown', { nativeEvent: { key: 'Tab' }, preventDefault });
  expect(preventDefault).not.toHaveBeenCalled();
});

test.each([
  ['Longer', 100],
  ['Shorter', 1],
])('the %s button selects %d', async (name, expectedValue) => {
  const onChange = await renderSlider(10);
  await pressButton(name);
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test.each([
  ['Shorter', 0],
  ['Longer', 1000],
])('the %s button is disabled at %d', async (name, value) => {
  await renderSlider(value);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a tap selects the nearest value', async () => {
  const onChange = await renderSlider(0);
  await performGesture('tap', [{ x: 280 }, { x: 280 }]);
  expect(onChange).toHaveBeenLastCalledWith(100);
});

test('a drag past the end selects the last value', async () => {
  const onChange = await renderSlider(0);
  await performGesture('pan', [{ x: 20 }, { x: 200 }, { x: 900 }]);
  expect(onChange).toHaveBeenLastCalledWith(1000);
});
