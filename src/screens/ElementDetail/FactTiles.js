import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { Card } from '../../components/Card';
import { MISSING_VALUE } from '../../components/PropertyRow';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';

/** A row of small cards, one for each `{label, value}`. A null `value` is "not determined". */
export function FactTiles({ facts }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {facts.map(({ label, value }) => (
        <Card key={label} accessible style={styles.tile}>
          <Text preset="title" style={styles.value}>
            {value ?? MISSING_VALUE}
          </Text>
          {value === null && (
            <Text preset="micro" color="textSecondary">
              {t('common.notDetermined')}
            </Text>
          )}
          <Text preset="caption" color="textSecondary">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  value: { fontSize: 19, lineHeight: 24 },
  tile: {
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
