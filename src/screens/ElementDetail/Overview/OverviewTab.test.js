import { screen } from '@testing-library/react-native';

import { renderElementDetail } from '../../../../dev/testing/renderElementDetail';

test.each([
  ['Gold', 'every digit of the mass', /^196\.96657\d* ± 0\.0000\d+$/],
  ['Hydrogen', 'the interval of the mass', '1.00784 to 1.00811 in nature'],
  ['Technetium', 'what the bracketed mass means', 'longest-lived isotope'],
  ['Oganesson', 'that its mass number is a convention', 'conventional mass number'],
  ['Oganesson', 'that the configuration is predicted', 'predicted'],
  ['Oganesson', 'that its state is not determined', 'not determined'],
  ['Mercury', 'the state at 25 °C', 'Liquid'],
  ['Uranium', 'that it has no group', 'None'],
  ['Uranium', 'the radioactivity mark', 'Radioactive'],
])('%s shows %s', async (name, _description, expectedText) => {
  await renderElementDetail(name);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an element with a stable isotope has no radioactivity mark', async () => {
  await renderElementDetail('Iron');
  expect(screen.queryByText('Radioactive')).toBeNull();
});

test('describes the position in the table', async () => {
  await renderElementDetail('Iron');
  expect(screen.getByRole('img', { name: /period 4, group 8$/ })).toBeOnTheScreen();
});
