import { ROOM_TEMPERATURE_K } from '../../constants/units';
import { getStateAtTemperature } from '../element/getStateAtTemperature';
import { formatAtomicMass } from '../format/formatAtomicMass';
import { formatCelsius, formatProperty } from '../format/formatProperty';
import { hasLongestHalfLife } from '../nuclide/hasLongestHalfLife';

const TEMPERATURE_PROPERTIES = ['meltK', 'boilK'];

// An element that sublimes turns to gas at its sublimation point, which stands in for `boilK`.
function getValue(element, property) {
  return property === 'boilK' ? (element.boilK ?? element.sublimationK) : element[property];
}

function getNoteKey(element, property) {
  const { phaseNote } = element;
  if (property === 'atomicMass' && element.massIsBracketed) {
    return hasLongestHalfLife(element.z, element.atomicMass)
      ? 'compare.massNumber'
      : 'detail.overview.conventionalMass';
  }
  if (property === 'electronAffinity' && element.hasStableAnion === false) {
    return 'compare.noStableAnion';
  }
  if (property === 'meltK' && phaseNote) return `property.phaseNote.${phaseNote}`;
  if (property === 'boilK' && phaseNote === 'sublimes') return 'property.sublimationK';
  if (property === 'boilK' && phaseNote === 'whitePhosphorus') {
    return 'property.phaseNote.whitePhosphorus';
  }
  if (getValue(element, property) === null) return 'common.notDetermined';
  if (property === 'density' && getStateAtTemperature(element, ROOM_TEMPERATURE_K) === 'gas') {
    return 'compare.gasDensity';
  }
  return null;
}

function formatValue(element, property, language) {
  if (property === 'atomicMass') return formatAtomicMass(element, language);
  const value = getValue(element, property);
  const text = formatProperty(property, value, language);
  const isTemperature = value !== null && TEMPERATURE_PROPERTIES.includes(property);
  return isTemperature ? `${text} (${formatCelsius(value, language)})` : text;
}

/**
 * Returns `{text, fraction, noteKey}` for each of `elements`. `fraction` is its share of the
 * largest value among them; it and `text` are null for a missing value. `noteKey` is the
 * translation key of a qualifier or of the reason for a missing value, or null.
 */
export function compareProperty(elements, property, language) {
  const values = elements.map((element) => getValue(element, property));
  const maxValue = Math.max(...values.filter((value) => value !== null));
  return elements.map((element, index) => ({
    text: formatValue(element, property, language),
    fraction: values[index] === null ? null : values[index] / maxValue,
    noteKey: getNoteKey(element, property),
  }));
}
