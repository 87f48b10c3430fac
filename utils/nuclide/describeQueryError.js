import { getElement } from '../dataset/elements';
import { findPrincipalIsotope } from './findNuclides';
import { formatNuclideQuery } from './formatNuclide';

/** Returns the message for an `error` of parseNuclideQuery. */
export function describeQueryError({ code, z, massNumber, ...limits }, t, language) {
  const key = `chart.error.${code}`;
  if (z === undefined) return t(key, limits);
  return t(key, {
    ...limits,
    name: getElement(z).names[language],
    example: formatNuclideQuery(massNumber ? { z, massNumber } : findPrincipalIsotope(z)),
  });
}
