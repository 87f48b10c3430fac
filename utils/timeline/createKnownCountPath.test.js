import { createKnownCountPath } from './createKnownCountPath';

test('rises by 11 ancient elements at the start, and by phosphorus 19 years later', () => {
  expect(createKnownCountPath(1700)).toBe(`M0 118${'H0v-1'.repeat(11)}H19v-1H50V118z`);
});
