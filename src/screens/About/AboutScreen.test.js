import { screen, within } from '@testing-library/react-native';

import appConfig from '../../../app.json';
import { pressButton, pressTab } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function openAbout() {
  await renderApp({ records: { settings: { defaultView: 'list' } } });
  await pressTab('Settings');
  await pressButton('About and Sources');
}

test.each([
  ['the version', `Version ${appConfig.expo.version}`],
  ['the privacy promise', /collects no data/],
  ['the scope of IUPAC 2021', /IUPAC 2021 covers the atomic weights only/],
  ['that a model wrote the translations', /language model wrote the translations/],
])('states %s', async (_subject, expectedText) => {
  await openAbout();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('gives the unit, source and conditions of a property', async () => {
  await openAbout();
  const row = within(screen.getByText('Specific heat capacity').parent.parent);
  for (const expectedText of ['J/(g·K)', /^mendeleev/, 'At 25 °C and 1 bar.']) {
    expect(row.getByText(expectedText)).toBeOnTheScreen();
  }
});

test('opens the full text of the font licence', async () => {
  await openAbout();
  await pressButton('SIL Open Font License 1.1');
  expect(screen.getByText(/OTHER DEALINGS IN THE FONT SOFTWARE\.$/)).toBeOnTheScreen();
});
