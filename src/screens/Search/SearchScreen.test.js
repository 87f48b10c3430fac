import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { SEARCH_DEBOUNCE_MS } from '../../../constants/timing';
import {
  enterText,
  getAnnouncements,
  pressButton,
  pressControl,
  pressTab,
} from '../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const FIELD_LABEL = 'Search elements';

async function openSearch(options) {
  await renderApp({ records: { settings: { defaultView: 'list' } }, ...options });
  await pressTab('Search');
}

async function searchFor(query) {
  await enterText(FIELD_LABEL, query);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

function getResultNames() {
  return screen
    .queryAllByRole('button', { name: /^\w+, \d+, / })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

function showKeyboard() {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenX: 0, screenY: 508, width: 390, height: 336 };
  return act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

describe('the query', () => {
  test('lists all elements while it is empty', async () => {
    await openSearch();
    expect(screen.getByText('118 elements')).toBeOnTheScreen();
  });

  test('applies 150 ms after the last keystroke', async () => {
    await openSearch();
    await enterText(FIELD_LABEL, '2');
    await advanceTime(149);
    await enterText(FIELD_LABEL, '26');
    await advanceTime(149);
    expect(screen.getByText('118 elements')).toBeOnTheScreen();
    await advanceTime(1);
    expect(getResultNames()).toEqual(['Iron']);
  });

  test('is matched in the language chosen since it was typed', async () => {
    await openSearch();
    await searchFor('eisen');
    await pressTab('Settings');
    await pressControl('radio', 'Deutsch');
    await pressTab('Suche');
    expect(getResultNames()).toEqual(['Eisen']);
  });
});

describe('the filters', () => {
  test('are alternatives within a group', async () => {
    await openSearch();
    await pressControl('checkbox', 'Halogen');
    await pressControl('checkbox', 'Noble gas');
    expect(screen.getByText('13 elements')).toBeOnTheScreen();
  });

  test('combine with each other and with the query', async () => {
    await openSearch();
    await pressControl('checkbox', 's-block');
    await pressControl('checkbox', 'Alkali metal');
    await searchFor('ca');
    expect(getResultNames()).toEqual(['Caesium']);
  });

  test('are deselected by a second press', async () => {
    await openSearch();
    await pressControl('checkbox', 'f-block');
    await pressControl('checkbox', 'f-block');
    expect(screen.getByText('118 elements')).toBeOnTheScreen();
  });

  test('are cleared from the results without losing the query', async () => {
    await openSearch();
    await pressControl('checkbox', 'd-block');
    await searchFor('tan');
    await pressButton('Clear filters');
    expect(screen.getByRole('checkbox', { name: 'd-block' })).not.toBeChecked();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('tan');
  });
});

test('an empty result offers to clear the query and the filters', async () => {
  await openSearch();
  await pressControl('checkbox', 'Halogen');
  await searchFor('119');
  expect(screen.getByText('No elements match')).toBeOnTheScreen();
  await pressButton('Clear filters');
  await advanceTime(SEARCH_DEBOUNCE_MS);
  expect(screen.getByText('118 elements')).toBeOnTheScreen();
});

test('a result opens its element', async () => {
  await openSearch();
  await searchFor('gold');
  await pressButton(/^Gold, 79/);
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

describe('announcements', () => {
  test.each([
    ['8', '1 element'],
    ['0', 'No elements match'],
  ])('the query %p is followed by %p', async (query, expectedMessage) => {
    await openSearch();
    await searchFor(query);
    expect(getAnnouncements().at(-1)).toBe(expectedMessage);
  });

  test('stop while another tab is shown', async () => {
    await openSearch();
    await pressTab('Settings');
    await pressControl('radio', 'Deutsch');
    expect(getAnnouncements()).not.toContain('118 Elemente');
  });
});

describe('with the keyboard open', () => {
  test('the title gives way to the results', async () => {
    await openSearch();
    await showKeyboard();
    expect(screen.queryByRole('heading', { name: 'Search' })).toBeNull();
  });

  test('the field stays mounted, and so keeps its focus', async () => {
    await openSearch();
    const field = screen.getByLabelText(FIELD_LABEL);
    await showKeyboard();
    expect(field).toBeOnTheScreen();
  });

  test('every filter stays available', async () => {
    await openSearch();
    await showKeyboard();
    expect(screen.getAllByRole('checkbox')).toHaveLength(14);
  });
});
