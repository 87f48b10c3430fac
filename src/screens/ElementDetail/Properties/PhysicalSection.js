import { ROOM_TEMPERATURE_K } from '../../../../constants/units';
import { getPhaseRanges } from '../../../../utils/element/getPhaseRanges';
import { getStateAtTemperature } from '../../../../utils/element/getStateAtTemperature';
import { formatCelsius } from '../../../../utils/format/formatProperty';
import { ListCard } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { Footnote } from '../Footnote';
import { NumericRow } from './NumericRow';
import { PhaseScale } from './PhaseScale';

/** The density, and the transition temperatures with their scale. */
export function PhysicalSection({ element }) {
  const { t, language } = useTranslation();
  const { strong } = useTheme().category[element.category];
  const isGas = getStateAtTemperature(element, ROOM_TEMPERATURE_K) === 'gas';
  const ranges = getPhaseRanges(element);
  const transitions = element.sublimationK === null ? ['meltK', 'boilK'] : ['sublimationK'];
  const phaseNote = element.phaseNote && t(`property.phaseNote.${element.phaseNote}`);
  // This note explains why a value is absent; the others qualify the whole card.
  const isMissingValueNote = element.phaseNote === 'noSolidAtOneAtmosphere';

  return (
    <Section title={t('detail.properties.physical')}>
      <ListCard>
        <NumericRow
          element={element}
          property="density"
          note={isGas ? t('detail.properties.gasConditions') : null}
          hasBar
        />
        {ranges.length > 0 && <PhaseScale ranges={ranges} color={strong} />}
        {transitions.map((property) => (
          <NumericRow
            key={property}
            element={element}
            property={property}
            note={formatCelsius(element[property], language)}
            missingNote={isMissingValueNote ? phaseNote : null}
          />
        ))}
      </ListCard>
      {phaseNote !== null && !isMissingValueNote && <Footnote>{phaseNote}</Footnote>}
    </Section>
  );
}
