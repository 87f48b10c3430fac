import { formatAtomicMass } from '../../../utils/format/formatAtomicMass';
import { getElementLabel } from '../../../utils/i18n/elementLabels';
import { PeriodicGrid } from '../../components/PeriodicGrid/PeriodicGrid';
import { useOpenElement } from '../../hooks/useOpenElement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

/** The table in its category colours. A highlighted category turns every other cell neutral. */
export function CategoryGrid({ grid, highlightedCategory, renderGap }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const openElement = useOpenElement();

  function describeCell(element, digitCount) {
    const isNeutral = highlightedCategory !== null && element.category !== highlightedCategory;
    const { fill, text } = theme.category[element.category];
    return {
      fill: isNeutral ? theme.surfaceMuted : fill,
      textColor: isNeutral ? theme.textSecondary : text,
      value: formatAtomicMass(element, language, digitCount),
      label: getElementLabel(element, t, language),
    };
  }

  return (
    <PeriodicGrid
      grid={grid}
      label={t('table.title')}
      describeCell={describeCell}
      onSelect={openElement}
      renderGap={renderGap}
    />
  );
}
