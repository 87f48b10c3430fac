import { getElement } from '../dataset/elements';
import { findPrincipalIsotope } from './findNuclides';

function formatQuery(z, massNumber) {
  return `${getElement(z).symbol}-${massNumber}`;
}

/** Returns the message for an `error` of parseNuclideQuery. */
export function describeQueryError({ code, z, massNumber, ...limits }, t, language) {
  const key = `chart.error.${code}`;
  if (z === undefined) return t(key, limits);
  return t(key, {
    ...limits,
    name: getElement(z).names[language],
    example: formatQuery(z, massNumber ?? findPrincipalIsotope(z).massNumber),
  });
}
