import { screen } from '@testing-library/react-native';

import { renderElementDetail } from '../../../../dev/testing/renderElementDetail';

test.each([
  ['Hydrogen', 'the discoverer', 'Henry Cavendish'],
  ['Hydrogen', 'the year', '1766'],
  ['Carbon', 'the origin of the name', 'From Latin carbo, ‘charcoal’.'],
  ['Dubnium', 'an institute’s full name', 'Joint Institute for Nuclear Research, Dubna'],
  ['Tennessine', 'how many elements were known', /118 of today’s 118 elements/],
])('%s shows %s', async (name, _description, expectedText) => {
  await renderElementDetail(name, 'History');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an element from antiquity has no discoverer', async () => {
  await renderElementDetail('Gold', 'History');
  expect(screen.getByText('Known since antiquity')).toBeOnTheScreen();
  expect(screen.queryByText('Discovered by')).toBeNull();
});
