import { interpolateColor } from '../../../../utils/color/interpolateColor';
import { getElements } from '../../../../utils/dataset/elements';
import { isDiscoveredBy } from '../../../../utils/element/isDiscoveredBy';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { MiniTableCard } from '../MiniTableCard';
import { ColumnsTabLayout } from '../TabLayouts';
import { DiscoveryCard } from './DiscoveryCard';
import { OtherNamesSection } from './OtherNamesSection';

// Blends the known elements towards the card, so that the marked one stands out among them.
const SURFACE_BLEND_FRACTION = 0.35;

function KnownElementsCard({ element }) {
  const theme = useTheme();
  const { t } = useTranslation();
  const { strong } = theme.category[element.category];
  const knownFill = interpolateColor([strong, theme.surface], SURFACE_BLEND_FRACTION);
  const year = element.discoveryYear;
  const knownCount = getElements().filter((other) => isDiscoveredBy(other, year)).length;
  const getFill = (other) => (isDiscoveredBy(other, year) ? knownFill : theme.surfaceMuted);
  return (
    <MiniTableCard element={element} getFill={getFill}>
      {year < 0
        ? t('detail.history.knownInAntiquity', { knownCount })
        : t('detail.history.knownByYear', { knownCount, year })}
    </MiniTableCard>
  );
}

export function HistoryTab({ element }) {
  const { t, language } = useTranslation();
  return (
    <ColumnsTabLayout
      start={
        <>
          <DiscoveryCard element={element} />
          <KnownElementsCard element={element} />
        </>
      }
      end={
        <>
          <Section title={t('detail.history.nameOrigin')}>
            <Card>
              <Text>{element.nameOrigin[language]}</Text>
            </Card>
          </Section>
          <OtherNamesSection element={element} />
        </>
      }
    />
  );
}
