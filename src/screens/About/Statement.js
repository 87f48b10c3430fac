import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

/** A ListCard row with an icon, and the heading and paragraph under `about.<topic>`. */
export function Statement({ icon, topic }) {
  const { t } = useTranslation();
  const { accent } = useTheme();
  return (
    <View style={styles.statement}>
      <View style={styles.heading}>
        <Icon name={icon} size={20} color={accent} />
        <Text role="heading" aria-level={2} preset="bodyStrong" style={styles.title}>
          {t(`about.${topic}.title`)}
        </Text>
      </View>
      <Text color="textSecondary">{t(`about.${topic}.text`)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { gap: SPACING.xs, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
