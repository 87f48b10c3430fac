import { getElement } from '../../../utils/dataset/elements';
import { getKnownElements, getLatestDiscoveries } from '../../../utils/timeline/discoveries';
import { getDiscoveryText } from '../../../utils/timeline/getDiscoveryText';
import { Card } from '../../components/Card';
import { ElementSummary } from '../../components/GridWithPanel/ElementSummary';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';

function getCardContent(year, selectedZ, t) {
  if (selectedZ !== null) {
    const element = getElement(selectedZ);
    return { title: getDiscoveryText(element, t), elements: [element] };
  }
  const elements = getLatestDiscoveries(year);
  if (elements.length === 0) {
    return { title: t('property.knownSinceAntiquity'), elements: getKnownElements(year) };
  }
  const title = t('timeline.latest', { count: elements.length, year: elements[0].discoveryYear });
  return { title, elements };
}

/** The discovery of the element `selectedZ` or, when that is null, the latest ones up to `year`. */
export function DiscoveryCard({ year, selectedZ }) {
  const { t } = useTranslation();
  const { title, elements } = getCardContent(year, selectedZ, t);
  return (
    <Card>
      <Text role="heading" aria-level={2} preset="label" color="textSecondary">
        {title}
      </Text>
      {elements.map((element) => (
        <ElementSummary
          key={element.z}
          element={element}
          caption={element.discoverer ?? undefined}
        />
      ))}
    </Card>
  );
}
