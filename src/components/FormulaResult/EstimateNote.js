import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Marks a mass that counts an element with no standard atomic weight. */
export function EstimateNote() {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View style={styles.note}>
      <Icon name="information-circle-outline" size={18} color={theme.textSecondary} />
      <View accessible style={styles.texts}>
        <Text preset="captionStrong">{t('formula.estimated')}</Text>
        <Text preset="caption" color="textSecondary">
          {t('formula.estimatedReason')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1 },
});
