import { ROOM_TEMPERATURE_K } from '../../../../constants/units';
import { isRadioactiveElement } from '../../../../utils/dataset/nuclides';
import { getStateAtTemperature } from '../../../../utils/element/getStateAtTemperature';
import { getCategoryLabel } from '../../../../utils/i18n/elementLabels';
import { ListCard } from '../../../components/Card';
import { PropertyRow } from '../../../components/PropertyRow';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { ElectronConfigRow } from '../ElectronConfigRow';
import { FactTiles } from '../FactTiles';
import { DiscoveryCard } from '../History/DiscoveryCard';
import { MiniTableCard } from '../MiniTableCard';
import { PhysicalSection } from '../Properties/PhysicalSection';
import { ColumnsTabLayout } from '../TabLayouts';
import { useDetailLayout } from '../useDetailLayout';
import { AtomicMassRow } from './AtomicMassRow';
import { RadioactivityCard } from './RadioactivityCard';

function getFacts(element, t) {
  const state = getStateAtTemperature(element, ROOM_TEMPERATURE_K);
  return [
    { label: t('property.group'), value: element.group ?? t('detail.overview.noGroup') },
    { label: t('property.period'), value: element.period },
    { label: t('property.block'), value: element.block },
    {
      label: t('detail.overview.atRoomTemperature'),
      value: state === 'unknown' ? null : t(`property.state.${state}`),
    },
  ];
}

function describePosition({ period, group }, t) {
  return group === null
    ? t('detail.overview.detachedPosition', { period })
    : t('detail.overview.position', { period, group });
}

/** The main facts. A tablet has room for the first card of History and of Properties too. */
export function OverviewTab({ element }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const { hasTwoColumns } = useDetailLayout();
  return (
    <ColumnsTabLayout
      start={
        <>
          <FactTiles facts={getFacts(element, t)} />
          <ListCard>
            <PropertyRow label={t('property.atomicNumber')} value={element.z} />
            <AtomicMassRow element={element} />
            <ElectronConfigRow element={element} />
            <PropertyRow label={t('property.category')} value={getCategoryLabel(element, t)} />
          </ListCard>
          {isRadioactiveElement(element.z) && <RadioactivityCard />}
          {hasTwoColumns && <DiscoveryCard element={element} />}
        </>
      }
      end={
        <>
          <MiniTableCard
            element={element}
            label={describePosition(element, t)}
            getFill={(other) => theme.category[other.category].fill}
          >
            {element.use[language]}
          </MiniTableCard>
          {hasTwoColumns && <PhysicalSection element={element} />}
        </>
      }
    />
  );
}
