import { screen } from '@testing-library/react-native';

import { DATASET_ERROR_TEXT } from '../constants/datasetErrorText';
import { LANGUAGES } from '../constants/languages';
import { TAB_ROLE } from '../dev/testing/interactions';
import { renderApp } from '../dev/testing/renderApp';

test('starts on the Table tab', async () => {
  await renderApp();
  expect(screen.getByRole(TAB_ROLE, { name: 'Table' })).toBeSelected();
});

test('starts in the language of the device', async () => {
  await renderApp({ locale: 'fr-CA' });
  expect(screen.getByRole('heading', { name: 'Tableau périodique' })).toBeOnTheScreen();
});

test('shows no data when the checksum is wrong', async () => {
  await renderApp({ expectedChecksum: 'wrong' });
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test.each(LANGUAGES)('explains a wrong checksum in %s', async (language) => {
  await renderApp({ locale: language, expectedChecksum: 'wrong' });
  expect(screen.getByText(DATASET_ERROR_TEXT[language].message)).toBeOnTheScreen();
});
