import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../constants/spacing';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';

export function RadioactivityCard() {
  const theme = useTheme();
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.card}>
      <Icon name="nuclear" size={28} color={theme.danger} />
      <View style={styles.text}>
        <Text preset="bodyStrong">{t('detail.overview.radioactive')}</Text>
        <Text preset="caption" color="textSecondary">
          {t('detail.overview.noStableIsotope')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  text: { flex: 1 },
});
