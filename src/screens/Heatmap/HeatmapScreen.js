import { useMemo, useState } from 'react';

import { HEATMAP_PROPERTIES } from '../../../constants/heatmap';
import { getReadableTextColor } from '../../../utils/color/getReadableTextColor';
import { getElement, getElementBySymbol } from '../../../utils/dataset/elements';
import { formatProperty } from '../../../utils/format/formatProperty';
import { createHeatmapScale } from '../../../utils/heatmap/createHeatmapScale';
import { formatCellValue } from '../../../utils/heatmap/formatCellValue';
import { getElementValueLabel } from '../../../utils/i18n/getElementValueLabel';
import { GridWithPanel } from '../../components/GridWithPanel/GridWithPanel';
import { OptionChips } from '../../components/GridWithPanel/OptionChips';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { ScaleLegend } from './ScaleLegend';
import { TrendCard } from './TrendCard';

export function HeatmapScreen() {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const [property, setProperty] = useState(HEATMAP_PROPERTIES[0]);
  const [selectedZ, setSelectedZ] = useState(getElementBySymbol('O').z);
  const scale = useMemo(() => createHeatmapScale(property), [property]);
  const selectedElement = getElement(selectedZ);

  function getCellLabel(element) {
    const valueText = formatProperty(property, element[property], language);
    return getElementValueLabel(element, valueText ?? t('common.notDetermined'), t, language);
  }

  function describeCell(element, digitCount) {
    const label = getCellLabel(element);
    if (element[property] === null) {
      return { fill: theme.surfaceMuted, textColor: theme.textSecondary, value: '—', label };
    }
    const fill = scale.getColor(element[property]);
    const value = formatCellValue(property, element[property], language, digitCount);
    return { fill, textColor: getReadableTextColor(fill), value, label };
  }

  useAnnouncement(getCellLabel(selectedElement));

  return (
    <GridWithPanel
      title={t('tools.heatmap.title')}
      gridProps={{
        label: t(`heatmap.name.${property}`),
        describeCell,
        selectedZ,
        onSelect: setSelectedZ,
        renderGap: (gapSize) => (
          <ScaleLegend
            {...gapSize}
            property={property}
            scale={scale}
            markedValue={selectedElement[property]}
          />
        ),
      }}
      toolbar={
        <OptionChips
          label={t('heatmap.property')}
          options={HEATMAP_PROPERTIES.map((value) => ({ value, title: t(`property.${value}`) }))}
          value={property}
          onChange={setProperty}
        />
      }
      heading={t('heatmap.heading')}
      details={<TrendCard element={selectedElement} property={property} scale={scale} />}
      note={t(`heatmap.trend.${property}`)}
    />
  );
}
