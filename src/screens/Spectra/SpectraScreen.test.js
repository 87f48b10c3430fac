import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  enterText,
  getAnnouncements,
  openTool,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { getVisibleLines } from '../../../utils/dataset/spectralLines';
import { getBandFraction } from '../../../utils/spectrum/getBandFraction';

const WINDOW_WIDTH = 390;

const getSelectedLine = () => screen.getByTestId('selected-line');
const getBand = (name) => screen.getByRole('img', { name });

function getLineLabels() {
  const labels = within(screen.getByTestId('spectra-card')).getAllByText(/^\d{3}\.\d$/, {
    includeHiddenElements: true,
  });
  return labels.flatMap((label) => label.children);
}

async function pickElement(buttonName, elementName) {
  await pressButton(buttonName);
  await enterText('Search elements', elementName);
  await advanceTime(200);
  await pressButton(new RegExp(`^${elementName}, \\d`));
}

const changeElement = (elementName) => pickElement('Hydrogen, change element', elementName);

beforeEach(async () => {
  await renderApp();
  await openTool('Spectral Simulator');
});

describe('the band', () => {
  test('labels the four Balmer lines of hydrogen', () => {
    expect(getLineLabels()).toEqual(['410.2', '434.0', '486.1', '656.3']);
  });

  test('labels the yellow pair of sodium', async () => {
    await changeElement('Sodium');
    expect(getLineLabels()).toEqual(['589.0', '589.6']);
  });

  test('draws each line with its relIntensity as the opacity', () => {
    const lineNodes = getBand(/^Emission spectrum of Hydrogen/).queryAll(
      (node) => node.type === 'RNSVGLine',
    );
    expect(lineNodes.map((node) => node.props.strokeOpacity)).toEqual(
      getVisibleLines(1).map((line) => line.relIntensity),
    );
  });

  test('switches to absorption', async () => {
    await pressControl('radio', 'Absorption');
    expect(getBand(/^Absorption spectrum of Hydrogen/)).toBeOnTheScreen();
  });

  test('says that the absorption view is idealised', async () => {
    await pressControl('radio', 'Absorption');
    expect(screen.getByText(/^Idealised/)).toBeOnTheScreen();
  });
});

describe('selecting a line', () => {
  test('a tap on the band selects the nearest line', async () => {
    const x = getBandFraction(495) * WINDOW_WIDTH;
    await act(() =>
      fireGestureHandler(getByGestureTestId('spectrum-tap-1'), [{ state: State.ACTIVE, x }]),
    );
    expect(getSelectedLine()).toHaveTextContent(/^486\.133 nm/);
  });

  test('a row of the list selects its line', async () => {
    await pressControl('radio', /^434\.046/);
    expect(getSelectedLine()).toHaveTextContent(/^434\.046 nm/);
  });

  test('"Next line" separates the sodium pair', async () => {
    await changeElement('Sodium');
    await pressButton('Next line');
    expect(getSelectedLine()).toHaveTextContent(/^589\.592 nm/);
  });

  test('the selected line is announced', async () => {
    await pressButton('Previous line');
    expect(getAnnouncements()).toContain('486.133\u00A0nm, intensity 33%');
  });

  test('an ionised line is labelled', async () => {
    await changeElement('Arsenic');
    expect(getSelectedLine()).toHaveTextContent(/singly ionised/);
  });
});

describe('an empty band', () => {
  test('astatine has no visible lines, and lists its ultraviolet ones', async () => {
    await changeElement('Astatine');
    expect(getBand('No visible lines')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Ultraviolet' })).toBeOnTheScreen();
  });

  test('oganesson has no data, and offers another element', async () => {
    await changeElement('Oganesson');
    expect(getBand('No spectral data')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose an element' })).toBeOnTheScreen();
  });
});

describe('a comparison', () => {
  beforeEach(() => pickElement('Compare', 'Helium'));

  test('stacks the second spectrum under the first', () => {
    const bands = screen.getAllByRole('img', { name: /^Emission spectrum/ });
    expect(bands).toEqual([getBand(/of Hydrogen/), getBand(/of Helium/)]);
  });

  test('lists the lines of either element', async () => {
    await pressControl('radio', 'Hydrogen');
    expect(screen.getByRole('radio', { name: /^656\.28/ })).toBeChecked();
  });

  test('returns to the first element when the second is removed', async () => {
    await pressButton('Helium, remove from comparison');
    expect(getSelectedLine()).toHaveTextContent(/Hydrogen/);
  });
});
