import { getFractionOfMaximum } from '../../../../utils/element/getFractionOfMaximum';
import { formatProperty } from '../../../../utils/format/formatProperty';
import { Bar } from '../../../components/Bar';
import { PropertyRow } from '../../../components/PropertyRow';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';

/**
 * The row of a numeric `property`. `note` qualifies a value; `missingNote` replaces "not
 * determined" where there is none.
 */
export function NumericRow({ element, property, note, missingNote, hasBar = false }) {
  const { t, language } = useTranslation();
  const { strong } = useTheme().category[element.category];
  const hasValue = element[property] !== null;
  return (
    <PropertyRow
      label={t(`property.${property}`)}
      value={formatProperty(property, element[property], language)}
      note={hasValue ? note : missingNote}
    >
      {hasBar && hasValue && (
        <Bar fraction={getFractionOfMaximum(element, property)} color={strong} height={6} />
      )}
    </PropertyRow>
  );
}
