import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  getAnnouncements,
  pressButton,
  pressTab,
  swipeHorizontally,
  TAB_ROLE,
} from '../../../dev/testing/interactions';
import { renderElementDetail } from '../../../dev/testing/renderElementDetail';
import { Touchable } from '../../components/Touchable';
import { OverviewTab } from './Overview/OverviewTab';

// Spies that count renders. Every grid cell and every tab is a Touchable.
jest.mock('../../components/Touchable', () => ({
  Touchable: jest.fn(jest.requireActual('../../components/Touchable').Touchable),
}));
jest.mock('./Overview/OverviewTab', () => ({
  OverviewTab: jest.fn(jest.requireActual('./Overview/OverviewTab').OverviewTab),
}));

const getHeading = (name) => screen.getByRole('heading', { name });
const getButton = (name) => screen.getByRole('button', { name });

test('renders only the selected tab', async () => {
  await renderElementDetail('Iron', 'History');
  expect(getHeading('Origin of the name')).toBeOnTheScreen();
  expect(screen.queryByText('At 25 °C', { includeHiddenElements: true })).toBeNull();
});

test('opens the comparison with its element', async () => {
  await renderElementDetail('Gold');
  await pressButton('Compare with another element');
  expect(getHeading('Compare Elements')).toBeOnTheScreen();
  expect(getButton('Change Gold')).toBeOnTheScreen();
});

describe.each([
  ['portrait', { width: 390, height: 844 }],
  ['landscape', { width: 844, height: 390 }],
])('the arrows in %s', (_orientation, windowSize) => {
  test('show the next element on the same tab', async () => {
    await renderElementDetail('Iron', 'Isotopes', { windowSize });
    await pressButton('Next element: Cobalt');
    expect(getHeading('Cobalt')).toBeOnTheScreen();
    expect(screen.getByRole(TAB_ROLE, { name: 'Isotopes' })).toBeSelected();
  });
});

describe('moving between elements', () => {
  test.each([
    ['Hydrogen', 'No previous element'],
    ['Oganesson', 'No next element'],
  ])('disables an arrow at %s', async (name, label) => {
    await renderElementDetail(name);
    expect(getButton(label)).toBeDisabled();
  });

  test.each([
    ['Iron', -120, 'Cobalt'],
    ['Iron', 120, 'Manganese'],
    ['Iron', -30, 'Iron'],
    ['Hydrogen', 120, 'Hydrogen'],
    ['Oganesson', -120, 'Oganesson'],
  ])('from %s, a swipe of %d points shows %s', async (name, translationX, expectedName) => {
    await renderElementDetail(name);
    await swipeHorizontally('element-swipe', translationX);
    expect(getHeading(expectedName)).toBeOnTheScreen();
  });

  test('does not press the control on which a swipe ends', async () => {
    await renderElementDetail('Iron');
    await act(() =>
      fireGestureHandler(getByGestureTestId('element-swipe'), [{ translationX: -30 }]),
    );
    await pressTab('History');
    expect(screen.getByRole(TAB_ROLE, { name: 'Overview' })).toBeSelected();
  });

  test('announces the new element', async () => {
    await renderElementDetail('Iron');
    await pressButton('Previous element: Manganese');
    expect(getAnnouncements()).toContain('Manganese, 25, transition metal');
  });

  test('adds no step to the way back', async () => {
    await renderElementDetail('Iron');
    await pressButton('Next element: Cobalt');
    await pressButton('Back');
    expect(getHeading('Periodic Table')).toBeOnTheScreen();
  });
});

describe('the star', () => {
  test('marks only its own element', async () => {
    await renderElementDetail('Iron');
    await pressButton('Add to favourites');
    expect(getButton('Remove from favourites')).toBeOnTheScreen();
    await pressButton('Next element: Cobalt');
    expect(getButton('Add to favourites')).toBeOnTheScreen();
  });

  test('removes a stored favourite', async () => {
    const favourites = [{ z: 26, addedAt: '2026-01-01T00:00:00.000Z' }];
    await renderElementDetail('Iron', 'Overview', { records: { favourites } });
    await pressButton('Remove from favourites');
    expect(getButton('Add to favourites')).toBeOnTheScreen();
  });

  test('renders neither the tabs nor the grid behind', async () => {
    await renderElementDetail('Iron');
    jest.clearAllMocks();
    await pressButton('Add to favourites');
    const renderedLabels = new Set(Touchable.mock.calls.map(([props]) => props.label));
    expect([...renderedLabels]).toEqual(['Remove from favourites']);
    expect(OverviewTab).not.toHaveBeenCalled();
  });
});
