import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../../constants/spacing';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';

/** The result count and, while `hasFilters`, the button that clears them. */
export function ResultSummary({ count, hasFilters, isCompact, onClearFilters }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, !isCompact && styles.regularRow]}>
      <Text preset="label" color="textSecondary" style={styles.count}>
        {t('common.elementCount', { count })}
      </Text>
      {hasFilters && (
        <Button variant="plain" title={t('search.clearFilters')} onPress={onClearFilters} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // The height of the button, so that the list does not move when the button appears.
  regularRow: { minHeight: MIN_TARGET_SIZE },
  count: { padding: SPACING.xs },
});
