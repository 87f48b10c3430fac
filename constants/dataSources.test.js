import { getTranslator } from '../utils/dataset/translations';
import { ELEMENT_SOURCES, TOOL_SOURCES } from './dataSources';

const t = getTranslator('en');

test.each([...ELEMENT_SOURCES, ...TOOL_SOURCES])('$id has its strings', ({ id, titleKeys }) => {
  const texts = [...titleKeys, `about.conditions.${id}`].map((key) => t(key));
  expect(texts.filter((text) => text.startsWith('[missing'))).toEqual([]);
});
