import { screen } from '@testing-library/react-native';

import {
  getAnnouncements,
  openTool,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const getCard = () => screen.getByTestId('displacement-card');

async function openReactivitySeries(options) {
  await renderApp(options);
  await openTool('Reactivity Series');
}

async function selectEntries(...names) {
  for (const name of names) await pressControl('checkbox', new RegExp(`^${name},`));
}

test.each([
  ['a portrait phone', { width: 390, height: 844 }],
  ['a landscape phone', { width: 844, height: 390 }],
  ['a tablet', { width: 1024, height: 768 }],
])('%s lists 19 metals, hydrogen and 4 halogens', async (_description, windowSize) => {
  await openReactivitySeries({ windowSize });
  expect(screen.getAllByRole('checkbox')).toHaveLength(24);
});

describe('in portrait', () => {
  beforeEach(() => openReactivitySeries());

  test('a row shows its half-reaction and E°', () => {
    expect(screen.getByRole('checkbox', { name: /^Zinc,/ })).toHaveTextContent(
      /Zn²⁺ \+ 2e⁻ → Zn−0\.7618 V/,
    );
  });

  test('hydrogen is marked as the reference', () => {
    expect(screen.getByRole('checkbox', { name: /^Hydrogen, reference/ })).toHaveTextContent(
      /Reference/,
    );
  });

  test.each(['Zn displaces Cu', 'Zn(s) + Cu²⁺(aq) → Zn²⁺(aq) + Cu(s)', 'E°cell = 1.10 V'])(
    'copper and zinc give "%s"',
    async (expectedText) => {
      await selectEntries('Copper', 'Zinc');
      expect(getCard()).toHaveTextContent(expectedText, { exact: false });
    },
  );

  test('the result is announced', async () => {
    await selectEntries('Bromine', 'Chlorine');
    expect(getAnnouncements().at(-1)).toMatch(/^Cl₂ displaces Br₂/);
  });

  test('a displacer that reacts with water has a warning', async () => {
    await selectEntries('Sodium', 'Copper');
    expect(getCard()).toHaveTextContent(/Na reacts with the water first/);
  });

  test('a metal and a halogen give no result', async () => {
    await selectEntries('Zinc', 'Chlorine');
    expect(getCard()).toHaveTextContent(/Now select another halogen/);
  });

  test('"Clear selection" deselects both entries', async () => {
    await selectEntries('Zinc', 'Copper');
    await pressButton('Clear selection');
    expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(0);
  });
});
