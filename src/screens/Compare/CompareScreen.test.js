import { screen, within } from '@testing-library/react-native';

import { SEARCH_DEBOUNCE_MS } from '../../../constants/timing';
import { enterText, openTool, pressButton } from '../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

async function renderComparison(exampleTitle) {
  await renderApp();
  await openTool('Compare Elements');
  if (exampleTitle) await pressButton(new RegExp(`^${exampleTitle}`));
}

async function searchPicker(query) {
  await enterText('Search elements', query);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

async function pickElement(name) {
  await searchPicker(name);
  await pressButton(new RegExp(`^${name}, \\d`));
}

function getComparedNames() {
  return screen
    .queryAllByRole('button', { name: /^Change / })
    .map((button) => button.props.accessibilityLabel.replace('Change ', ''));
}

describe('the selection', () => {
  test('starts with the element of Element Detail', async () => {
    await renderApp();
    await pressButton(/^Iron, 26/);
    await pressButton(/^Compare/);
    expect(getComparedNames()).toEqual(['Iron']);
  });

  test('starts with an element from the picker', async () => {
    await renderComparison();
    await pressButton('Choose an element');
    await pickElement('Iron');
    expect(getComparedNames()).toEqual(['Iron']);
  });

  test('takes a suggested neighbour as the second element', async () => {
    await renderComparison('The lightest two');
    await pressButton('Remove Helium');
    await pressButton(/^Lithium, 3/);
    expect(getComparedNames()).toEqual(['Hydrogen', 'Lithium']);
  });

  test('takes a third element', async () => {
    await renderComparison('The lightest two');
    await pressButton('Add an element');
    await pickElement('Iron');
    expect(getComparedNames()).toEqual(['Hydrogen', 'Helium', 'Iron']);
  });

  test('takes no fourth element', async () => {
    await renderComparison('Halogens');
    expect(screen.queryByRole('button', { name: 'Add an element' })).toBeNull();
  });

  test('keeps the order when an element is changed', async () => {
    await renderComparison('Halogens');
    await pressButton('Change Bromine');
    await pickElement('Iron');
    expect(getComparedNames()).toEqual(['Chlorine', 'Iron', 'Iodine']);
  });

  test('cannot hold an element twice', async () => {
    await renderComparison('Halogens');
    await pressButton('Change Bromine');
    await searchPicker('Iodine');
    expect(screen.getByText('No elements match')).toBeOnTheScreen();
  });

  test('returns to the empty state when every element is removed', async () => {
    await renderComparison('The lightest two');
    await pressButton('Remove Hydrogen');
    await pressButton('Remove Helium');
    expect(screen.getByText('Put elements side by side')).toBeOnTheScreen();
  });
});

describe('the comparison', () => {
  test('shows a value with its unit', async () => {
    await renderComparison('The lightest two');
    expect(screen.getByLabelText('Hydrogen, 53 pm')).toHaveTextContent('H53 pm');
  });

  test('shows a dash and a note for a missing value', async () => {
    await renderComparison('The lightest two');
    expect(screen.getByLabelText('Helium, not determined')).toHaveTextContent('He—not determined');
  });

  test('says that the atomic radius is calculated', async () => {
    await renderComparison('The lightest two');
    const header = screen.getByRole('heading', { name: 'Atomic radius' }).parent;
    expect(within(header).getByText('calculated')).toBeOnTheScreen();
  });

  test('stacks a spectrum for each element', async () => {
    await renderComparison('Alkali metals');
    expect(screen.getAllByRole('img', { name: /^Emission spectrum of/ })).toHaveLength(3);
  });
});
