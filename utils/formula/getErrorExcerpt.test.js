import { getErrorExcerpt } from './getErrorExcerpt';

test('splits the text around the range', () => {
  expect(getErrorExcerpt('Ca(OH2', { index: 2, length: 1 })).toEqual({
    before: 'Ca',
    marked: '(',
    after: 'OH2',
  });
});

test('gives no excerpt for an empty range', () => {
  expect(getErrorExcerpt('H2 + O2', { index: 0, length: 0 })).toBeNull();
});

test('cuts each long part at 24 characters, away from the start of the range', () => {
  const text = 'C'.repeat(100) + 'H'.repeat(100) + 'O'.repeat(100);
  expect(getErrorExcerpt(text, { index: 100, length: 100 })).toEqual({
    before: `…${'C'.repeat(24)}`,
    marked: `${'H'.repeat(24)}…`,
    after: `${'O'.repeat(24)}…`,
  });
});

test('keeps a surrogate pair whole when it cuts', () => {
  const { after } = getErrorExcerpt(`!H${'🧪'.repeat(30)}`, { index: 0, length: 1 });
  expect(after).toBe(`H${'🧪'.repeat(23)}…`);
});

test('makes a line break visible', () => {
  expect(getErrorExcerpt('H\nO', { index: 1, length: 1 }).marked).toBe('¶');
});
