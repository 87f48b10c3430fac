import { screen } from '@testing-library/react-native';

import { renderElementDetail } from '../../../../dev/testing/renderElementDetail';

test.each([
  ['Iron', 'Melting point', '1811 K', '1538 °C'],
  ['Iron', 'Atomic radius', '156 pm', 'calculated'],
  ['Iron', 'Oxidation states', '+2, +3', 'most common'],
  ['Oxygen', 'Density', '0.001429 g/cm³', 'at 0 °C and 1 atm'],
  ['Carbon', 'Sublimation point', '4098 K', '3825 °C'],
  ['Helium', 'Melting point', '—', 'Does not freeze at 1 atm'],
  ['Helium', 'Electron affinity', '—', 'no stable anion'],
  ['Neon', 'Crystal structure', 'Face-centred cubic', 'when solid'],
  ['Oganesson', 'Density', '—', 'not determined'],
  ['Oganesson', 'Oxidation states', '—', 'not determined'],
])('%s shows %s as "%s" with the note "%s"', async (name, label, value, note) => {
  await renderElementDetail(name, 'Properties');
  expect(screen.getByText(label).parent).toHaveTextContent(label + value + note);
});

test('describes the temperature scale', async () => {
  await renderElementDetail('Iron', 'Properties');
  const name = 'Solid from 0 K; Liquid from 1811 K; Gas from 3134 K';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});
