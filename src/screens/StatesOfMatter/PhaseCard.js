import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { getStateAtTemperature } from '../../../utils/element/getStateAtTemperature';
import { formatCelsius, formatProperty } from '../../../utils/format/formatProperty';
import { Card } from '../../components/Card';
import { ElementSummary } from '../../components/GridWithPanel/ElementSummary';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { PhaseBar } from './PhaseBar';

const TRANSITIONS_BY_PHASE_NOTE = { sublimes: ['sublimationK'], noSolidAtOneAtmosphere: ['boilK'] };
const USUAL_TRANSITIONS = ['meltK', 'boilK'];

function Transition({ property, transitionK }) {
  const { t, language } = useTranslation();
  return (
    <View accessible style={styles.transition}>
      <Text preset="caption" color="textSecondary">
        {t(`property.${property}`)}
      </Text>
      <Text preset="bodyStrong">{formatProperty(property, transitionK, language) ?? '—'}</Text>
      <Text preset="caption" color="textSecondary">
        {formatCelsius(transitionK, language) ?? t('common.notDetermined')}
      </Text>
    </View>
  );
}

/** The selected element's state at `temperatureK`, and the temperatures at which that changes. */
export function PhaseCard({ element, temperatureK }) {
  const { t } = useTranslation();
  const { phaseNote } = element;
  const transitions = TRANSITIONS_BY_PHASE_NOTE[phaseNote] ?? USUAL_TRANSITIONS;
  return (
    <Card>
      <ElementSummary
        element={element}
        value={t(`property.state.${getStateAtTemperature(element, temperatureK)}`)}
      />
      <PhaseBar element={element} temperatureK={temperatureK} />
      <View style={styles.transitions}>
        {transitions.map((property) => (
          <Transition key={property} property={property} transitionK={element[property]} />
        ))}
      </View>
      {phaseNote !== null && <Text preset="caption">{t(`property.phaseNote.${phaseNote}`)}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  transitions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  transition: { flexGrow: 1, flexShrink: 1 },
});
