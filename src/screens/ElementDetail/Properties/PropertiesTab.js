import { ROOM_TEMPERATURE_K } from '../../../../constants/units';
import { getStateAtTemperature } from '../../../../utils/element/getStateAtTemperature';
import { ListCard } from '../../../components/Card';
import { PropertyRow } from '../../../components/PropertyRow';
import { Section } from '../../../components/Section';
import { useTranslation } from '../../../hooks/useTranslation';
import { Footnote } from '../Footnote';
import { ColumnsTabLayout } from '../TabLayouts';
import { IonizationChart } from './IonizationChart';
import { NumericRow } from './NumericRow';
import { OxidationStatesRow } from './OxidationStatesRow';
import { PhysicalSection } from './PhysicalSection';

function ChemicalSection({ element }) {
  const { t } = useTranslation();
  return (
    <Section title={t('detail.properties.chemical')}>
      <ListCard>
        <NumericRow
          element={element}
          property="electronegativity"
          note={t('property.paulingScale')}
          hasBar
        />
        <OxidationStatesRow element={element} />
        <NumericRow
          element={element}
          property="ionizationEnergy"
          note={t('detail.properties.firstIonization')}
          hasBar
        />
        <NumericRow
          element={element}
          property="electronAffinity"
          missingNote={
            element.hasStableAnion === false ? t('detail.properties.noStableAnion') : null
          }
          hasBar
        />
      </ListCard>
    </Section>
  );
}

function SizeSection({ element }) {
  const { t } = useTranslation();
  const hasBar = element.atomicRadius !== null || element.covalentRadius !== null;
  return (
    <Section title={t('detail.properties.size')}>
      <ListCard>
        <NumericRow
          element={element}
          property="atomicRadius"
          note={t('property.calculated')}
          hasBar
        />
        <NumericRow
          element={element}
          property="covalentRadius"
          note={t('detail.properties.singleBond')}
          hasBar
        />
      </ListCard>
      {hasBar && <Footnote>{t('detail.properties.barNote')}</Footnote>}
    </Section>
  );
}

function MaterialSection({ element }) {
  const { t } = useTranslation();
  const { crystalStructure } = element;
  const isSolid = getStateAtTemperature(element, ROOM_TEMPERATURE_K) === 'solid';
  return (
    <Section title={t('detail.properties.material')}>
      <ListCard>
        <PropertyRow
          label={t('property.crystalStructure')}
          value={crystalStructure && t(`detail.crystal.${crystalStructure}`)}
          note={crystalStructure && !isSolid ? t('detail.properties.whenSolid') : null}
        />
        <NumericRow element={element} property="specificHeat" />
        <NumericRow element={element} property="thermalConductivity" />
        <NumericRow element={element} property="crustAbundance" />
        <PropertyRow label={t('property.casNumber')} value={element.casNumber} />
      </ListCard>
    </Section>
  );
}

export function PropertiesTab({ element }) {
  return (
    <ColumnsTabLayout
      start={
        <>
          <PhysicalSection element={element} />
          <ChemicalSection element={element} />
        </>
      }
      end={
        <>
          <SizeSection element={element} />
          {element.ionizationEnergies.length > 1 && <IonizationChart element={element} />}
          <MaterialSection element={element} />
        </>
      }
    />
  );
}
