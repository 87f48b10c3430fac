import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

const FRAME_MS = 17;

/** A tab has the role "button" on iOS, which has no trait for tabs. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Presses the visible control with `role` and the accessible `name`. */
export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(FRAME_MS);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl(TAB_ROLE, name);
}

/** Replaces the text of the field with the accessible `label`. */
export function enterText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens the tool with the English `title` from the hub. */
export async function openTool(title) {
  await pressTab('Tools');
  await pressButton(new RegExp(`^${title}`));
}

/** Performs a whole pan gesture that moves `translationX` points, on the gesture with `testID`. */
export async function swipeHorizontally(testID, translationX) {
  await act(() => {
    fireGestureHandler(getByGestureTestId(testID), [{ translationX: 0 }, { translationX }]);
  });
  await advanceTime(500);
}

/** Returns everything that a screen reader has been asked to say. */
export function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
}
