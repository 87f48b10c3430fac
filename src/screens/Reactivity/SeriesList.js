import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { getReductionPotentials } from '../../../utils/dataset/reductionPotentials';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { SeriesRow } from './SeriesRow';

/** The 'metal' or 'halogen' `series`, most reactive first. Calls `onToggle(entry, rowNode)`. */
export function SeriesList({ series, selectedEntries, onToggle }) {
  const { t } = useTranslation();
  const orderLabel = (
    <Text preset="caption" color="textSecondary" style={styles.orderLabel}>
      {t('reactivity.mostReactiveFirst')}
    </Text>
  );
  return (
    <Section title={t(`reactivity.series.${series}`)} action={orderLabel}>
      <ListCard>
        {getReductionPotentials(series).map((entry) => (
          <SeriesRow
            key={entry.z}
            entry={entry}
            isSelected={selectedEntries.includes(entry)}
            onToggle={onToggle}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  orderLabel: { flexShrink: 1, paddingHorizontal: SPACING.xs },
});
