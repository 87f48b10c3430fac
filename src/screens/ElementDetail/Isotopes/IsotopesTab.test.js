import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/interactions';
import { renderElementDetail } from '../../../../dev/testing/renderElementDetail';

const getRow = (name) => screen.getByRole('button', { name });

test('shows the natural isotopes before the long list', async () => {
  await renderElementDetail('Uranium', 'Isotopes');
  expect(screen.getByRole('img', { name: /^Uranium-238: 99\.27\d*%$/ })).toBeOnTheScreen();
});

test('shows the longest-lived isotopes where none is natural', async () => {
  await renderElementDetail('Technetium', 'Isotopes');
  expect(screen.getByText('Technetium-97').parent).toHaveTextContent(/4\.21 × 10⁶ years/);
});

test('gives a radioactive isotope its half-life and decay', async () => {
  await renderElementDetail('Hydrogen', 'Isotopes');
  expect(getRow(/^Hydrogen-3/)).toHaveTextContent(/³H12\.32 yearsβ⁻ 100%/);
});

test('hides the unobserved decay of a stable isotope', async () => {
  await renderElementDetail('Calcium', 'Isotopes');
  expect(getRow(/^Calcium-40/)).toHaveTextContent(/⁴⁰Castable96\.941%/);
});

test('marks a decay that has not been observed', async () => {
  await renderElementDetail('Oganesson', 'Isotopes');
  expect(getRow(/^Oganesson-293/)).toHaveTextContent(/α \(not observed\)/);
});

test('opens an isotope in the nuclide chart', async () => {
  await renderElementDetail('Hydrogen', 'Isotopes');
  await pressButton(/^Hydrogen-3/);
  expect(screen.getByRole('heading', { name: 'Nuclide Chart' })).toBeOnTheScreen();
  expect(screen.getByText('Hydrogen-3')).toBeOnTheScreen();
});
