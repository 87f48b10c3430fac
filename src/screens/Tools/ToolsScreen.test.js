import { screen } from '@testing-library/react-native';

import { createAttempts } from '../../../dev/sampleRecords';
import { pressTab } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

test('lists the tools in their order', async () => {
  await renderApp();
  await pressTab('Tools');
  const cards = screen.getAllByRole('button', { name: /, / });
  expect(cards.map(({ props }) => props.accessibilityLabel.split(',')[0])).toEqual([
    'Symbol Quiz',
    'Molar Mass',
    'Trends Heatmap',
    'Nuclide Chart',
    'Spectral Simulator',
    'Solubility Table',
    'Reactivity Series',
    'Equation Balancer',
    'Compare Elements',
    'States of Matter',
    'Discovery Timeline',
  ]);
});

test('shows the best quiz score on the quiz card', async () => {
  await renderApp({ records: { attempts: createAttempts(2) } });
  await pressTab('Tools');
  expect(screen.getByRole('button', { name: 'Symbol Quiz, Best 8 of 10' })).toBeOnTheScreen();
});
