import { StyleSheet } from 'react-native';

import { SLIGHT_MIN_MOL_PER_L, SOLUBLE_MIN_MOL_PER_L } from '../../../constants/solubility';
import { SPACING } from '../../../constants/spacing';
import { formatNumber } from '../../../utils/format/formatNumber';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';

/** States the conditions of the table and the solubilities at which its classes change. */
export function ClassLimitsNote() {
  const { t, language } = useTranslation();
  return (
    <Text preset="caption" color="textSecondary" style={styles.note}>
      {t('solubility.classLimits', {
        solubleMin: formatNumber(SOLUBLE_MIN_MOL_PER_L, language),
        slightMin: formatNumber(SLIGHT_MIN_MOL_PER_L, language),
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
});
