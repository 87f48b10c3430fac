import { screen } from '@testing-library/react-native';

import { createAttempts, createMissedElements } from '../../../dev/sampleRecords';
import { openTool } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const HARD_ATTEMPT = {
  id: 'attempt',
  level: 'hard',
  score: 6,
  durationSec: 67,
  finishedAt: new Date(2027, 0, 10, 12).toISOString(),
};

async function openSetup(records) {
  await renderApp({ records });
  await openTool('Symbol Quiz');
}

test('says that a level has not been played', async () => {
  await openSetup({});
  expect(screen.getAllByRole('radio', { name: /Not played yet$/ })).toHaveLength(3);
});

test('shows the best score of a level', async () => {
  await openSetup({ attempts: [HARD_ATTEMPT] });
  expect(screen.getByRole('radio', { name: /^Hard/ })).toHaveTextContent(/Best 6 of 10/);
});

test('selects the level of the newest attempt', async () => {
  await openSetup({ attempts: [HARD_ATTEMPT] });
  expect(screen.getByRole('radio', { name: /^Hard/ })).toBeChecked();
});

test('shows the date and time taken of an attempt', async () => {
  await openSetup({ attempts: [HARD_ATTEMPT] });
  expect(screen.getByText('Jan 10, 2027 · 1 min 7 s')).toBeOnTheScreen();
});

test('lists only five of 5,000 attempts', async () => {
  await openSetup({ attempts: createAttempts(5000) });
  expect(screen.getAllByText(/^\d+ of 10$/)).toHaveLength(5);
});

test('counts the elements to review', async () => {
  await openSetup({ missedElements: createMissedElements([19, 51]) });
  expect(
    screen.getByRole('button', { name: 'Review mistakes, 2 elements to review' }),
  ).toBeOnTheScreen();
});
