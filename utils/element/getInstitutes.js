import { INSTITUTE_NAMES } from '../../constants/institutes';

/** Returns `[{abbreviation, name}]` for the institutes among the element's discoverers. */
export function getInstitutes({ discoverer }) {
  return (discoverer?.split(', ') ?? [])
    .filter((abbreviation) => abbreviation in INSTITUTE_NAMES)
    .map((abbreviation) => ({ abbreviation, name: INSTITUTE_NAMES[abbreviation] }));
}
