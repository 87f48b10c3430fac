import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ACTION_TOAST_DURATION_MS } from '../../../constants/timing';
import { createFavourites } from '../../../dev/sampleRecords';
import { readStoredRecords } from '../../../dev/storedRecords';
import {
  getAnnouncements,
  pressButton,
  pressTab,
  swipeHorizontally,
  TAB_ROLE,
} from '../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const FAVOURITES = createFavourites([79, 10, 6]);
const REMOVE_NEON_LABEL = 'Remove Neon from favourites';

async function openFavourites(favourites = FAVOURITES) {
  const { storage } = await renderApp({
    records: { favourites, settings: { defaultView: 'list' } },
  });
  await pressTab('Favourites');
  return storage;
}

function getListedNames() {
  return screen
    .queryAllByRole('button', { name: /^\w+, \d+, / })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

const queryUndoButton = () => screen.queryByRole('button', { name: 'Undo' });

test('lists the favourites, newest first', async () => {
  await openFavourites();
  expect(getListedNames()).toEqual(['Gold', 'Neon', 'Carbon']);
});

test('a row opens its element', async () => {
  await openFavourites();
  await pressButton(/^Neon, 10/);
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('the empty state leads to the table', async () => {
  await openFavourites([]);
  await pressButton('Browse the table');
  expect(screen.getByRole(TAB_ROLE, { name: 'Table' })).toBeSelected();
});

describe('removal', () => {
  test('by the button is saved', async () => {
    const storage = await openFavourites();
    await pressButton(REMOVE_NEON_LABEL);
    expect(readStoredRecords(storage, 'favourites').map(({ z }) => z)).toEqual([79, 6]);
  });

  test.each([
    [-150, ['Gold', 'Carbon']],
    [-40, ['Gold', 'Neon', 'Carbon']],
    [150, ['Gold', 'Neon', 'Carbon']],
  ])('by a swipe of %d points leaves %j', async (translationX, expectedNames) => {
    await openFavourites();
    await swipeHorizontally('favourite-10', translationX);
    expect(getListedNames()).toEqual(expectedNames);
  });

  test('is announced', async () => {
    await openFavourites();
    await pressButton(REMOVE_NEON_LABEL);
    expect(getAnnouncements()).toContain('Neon removed');
  });

  test('of the last favourite shows the empty state', async () => {
    await openFavourites(createFavourites([10]));
    await pressButton(REMOVE_NEON_LABEL);
    expect(screen.getByText('Star an element to keep it here')).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  test('restores the favourite at its index, with its date', async () => {
    const storage = await openFavourites();
    await pressButton(REMOVE_NEON_LABEL);
    await pressButton('Undo');
    expect(readStoredRecords(storage, 'favourites')).toEqual(FAVOURITES);
  });

  test('times out', async () => {
    await openFavourites();
    await pressButton(REMOVE_NEON_LABEL);
    await advanceTime(ACTION_TOAST_DURATION_MS);
    expect(queryUndoButton()).toBeNull();
  });

  test("takes the screen reader's focus from the removed row", async () => {
    await openFavourites();
    await pressButton(REMOVE_NEON_LABEL);
    const [[node, eventType]] = AccessibilityInfo.sendAccessibilityEvent.mock.calls;
    expect([node.props.accessibilityLabel, eventType]).toEqual(['Undo', 'focus']);
  });

  test('does not time out while it has the keyboard focus', async () => {
    await openFavourites();
    await pressButton(REMOVE_NEON_LABEL);
    await fireEvent(queryUndoButton(), 'focus');
    await advanceTime(2 * ACTION_TOAST_DURATION_MS);
    expect(queryUndoButton()).toBeOnTheScreen();
  });

  test('shows together with "Couldn\'t save" when the write fails', async () => {
    const storage = await openFavourites();
    storage.shouldRejectWrites = true;
    await pressButton(REMOVE_NEON_LABEL);
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(queryUndoButton()).toBeOnTheScreen();
  });
});
