import { formatProperty } from '../../../utils/format/formatProperty';
import { Card } from '../../components/Card';
import { ElementSummary } from '../../components/GridWithPanel/ElementSummary';
import { useTranslation } from '../../hooks/useTranslation';
import { TrendGraph } from './TrendGraph';

/** The selected element's value, above the graph of all values. */
export function TrendCard({ element, property, scale }) {
  const { t, language } = useTranslation();
  const valueText = formatProperty(property, element[property], language);
  return (
    <Card>
      {/* A breaking space lets a long value wrap before its unit, not inside its digits. */}
      <ElementSummary
        element={element}
        caption={valueText === null ? t('common.notDetermined') : undefined}
        value={valueText?.replace('\u00A0', ' ')}
      />
      <TrendGraph property={property} scale={scale} selectedElement={element} />
    </Card>
  );
}
