import { foldText } from './foldText';

test.each([
  ['  FER ', 'fer'],
  ['Hydrogène', 'hydrogene'],
  ['２６', '26'],
  ['てつ', 'テツ'],
  ['ﾊﾞﾘｳﾑ', 'バリウム'],
  ['iron\u200B', 'iron'],
])('folds %p to %p', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each(['バリウム', '나트륨'])('leaves %p unchanged', (text) => {
  expect(foldText(text)).toBe(text);
});
