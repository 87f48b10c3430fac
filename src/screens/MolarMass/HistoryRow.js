import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import {
  MOLAR_MASS_UNIT,
  formatMassValue,
  formatMolarMass,
} from '../../../utils/formula/formatMass';
import { typesetFormula } from '../../../utils/formula/typesetFormula';
import { IconButton } from '../../components/IconButton';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useActions } from '../../store/useAppStore';

export const HistoryRow = memo(function HistoryRow({ entry, onOpen }) {
  const { t, language } = useTranslation();
  const theme = useTheme();
  const { restoreHistoryEntry, removeHistoryEntry, showToast } = useActions();
  const formula = typesetFormula(entry.formula);

  function deleteEntry() {
    showToast({
      messageKey: 'molarMass.deleted',
      params: { formula },
      actionKey: 'common.undo',
      onAction: () => restoreHistoryEntry(entry),
    });
    removeHistoryEntry(entry.id);
  }

  return (
    <SwipeToDelete testID={`history-${entry.formula}`} onDelete={deleteEntry} style={styles.row}>
      <Touchable
        label={t('molarMass.entryLabel', {
          formula,
          molarMass: formatMolarMass(entry.molarMass, language),
        })}
        onPress={() => onOpen(entry.formula)}
        style={styles.entry}
      >
        <Text style={styles.formula}>{formula}</Text>
        <Text isTabular preset="bodyStrong" style={styles.mass}>
          {formatMassValue(entry.molarMass, language)}
          <Text preset="caption" color="textSecondary">{` ${MOLAR_MASS_UNIT}`}</Text>
        </Text>
      </Touchable>
      <IconButton
        icon="trash-outline"
        size={20}
        color={theme.textSecondary}
        label={t('molarMass.deleteEntry', { formula })}
        onPress={deleteEntry}
      />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.xs },
  entry: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: 14,
  },
  formula: { flexShrink: 1 },
  mass: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
