import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen } from './Screen';

const KEYBOARD_HEIGHT = 300;
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

/** Renders a Screen, opens the keyboard and returns the screen's outermost view. */
async function renderWithKeyboard(hasTextField) {
  const { frame } = initialWindowMetrics;
  await render(
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Screen isScrolling={false} hasTextField={hasTextField}>
        <View testID="content" />
      </Screen>
    </SafeAreaProvider>,
  );
  const outerView = screen.getByTestId('content').parent.parent;
  await fireEvent(outerView, 'layout', { persist() {}, nativeEvent: { layout: frame } });
  const endCoordinates = { screenY: frame.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  await act(() => DeviceEventEmitter.emit(SHOW_EVENT, { endCoordinates }));
  return outerView;
}

test('a screen with a text field ends above the keyboard', async () => {
  expect(await renderWithKeyboard(true)).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('a screen with no text field keeps its height under the keyboard', async () => {
  expect(await renderWithKeyboard(false)).toHaveStyle({ paddingBottom: 0 });
});
