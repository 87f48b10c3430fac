import { LANGUAGES } from '../../constants/languages';
import { getElementBySymbol, getElements } from '../dataset/elements';
import { isAcceptedName } from './isAcceptedName';

test.each([
  ['IRON', 'Fe', 'en'],
  [' iron. ', 'Fe', 'en'],
  ['aluminum', 'Al', 'en'],
  ['iron', 'Fe', 'de'],
  ['eisen', 'Fe', 'de'],
  ['helium', 'He', 'fr'],
  ['oxigeno', 'O', 'es'],
  ['てつ', 'Fe', 'ja'],
  ['へりうむ', 'He', 'ja'],
  ['ｉｒｏｎ', 'Fe', 'ja'],
  ['나트륨', 'Na', 'ko'],
])('accepts "%s" for %s in %s', (typedText, symbol, language) => {
  expect(isAcceptedName(typedText, getElementBySymbol(symbol), language)).toBe(true);
});

test.each([
  ['', 'Fe', 'en'],
  ['Fe', 'Fe', 'en'],
  ['iro', 'Fe', 'en'],
  ['eisen', 'Fe', 'en'],
  ['silver', 'Si', 'en'],
  ['パナジウム', 'V', 'ja'],
])('rejects "%s" for %s in %s', (typedText, symbol, language) => {
  expect(isAcceptedName(typedText, getElementBySymbol(symbol), language)).toBe(false);
});

test.each(LANGUAGES)('accepts every name and alias in %s', (language) => {
  const rejectedNames = getElements().flatMap((element) =>
    [element.names[language], ...(element.aliases[language] ?? [])].filter(
      (name) => !isAcceptedName(name, element, language),
    ),
  );
  expect(rejectedNames).toEqual([]);
});
