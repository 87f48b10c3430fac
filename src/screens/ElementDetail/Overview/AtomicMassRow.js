import { formatAtomicMass } from '../../../../utils/format/formatAtomicMass';
import { formatDecimalText } from '../../../../utils/format/formatNumber';
import { hasLongestHalfLife } from '../../../../utils/nuclide/hasLongestHalfLife';
import { PropertyRow } from '../../../components/PropertyRow';
import { useTranslation } from '../../../hooks/useTranslation';

function getNote({ z, atomicMass, massIsBracketed, massIntervalText }, t, language) {
  if (massIsBracketed) {
    // For a few superheavy elements the nuclide table gives another isotope a longer half-life.
    return hasLongestHalfLife(z, atomicMass)
      ? t('detail.overview.bracketedMass')
      : t('detail.overview.conventionalMass');
  }
  if (massIntervalText === null) return null;
  const [min, max] = massIntervalText.map((text) => formatDecimalText(text, language));
  return t('detail.overview.massInterval', { min, max });
}

/** The mass with every published digit, its uncertainty, and its interval where it has one. */
export function AtomicMassRow({ element }) {
  const { t, language } = useTranslation();
  const mass = formatAtomicMass(element, language, Infinity);
  const value = element.massIsBracketed
    ? mass
    : `${mass} ±\u00A0${formatDecimalText(element.massUncertaintyText, language)}`;
  return (
    <PropertyRow
      label={t('property.atomicMass')}
      value={value}
      note={getNote(element, t, language)}
    />
  );
}
