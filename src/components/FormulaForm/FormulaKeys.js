import { View } from 'react-native';

import { KEY_TEXTS } from '../../../constants/formulaInput';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../constants/spacing';
import { FONT_WEIGHTS } from '../../../constants/typography';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Keys for the characters that a phone's keyboard hides or lacks. */
export function FormulaKeys({ keyNames, onInsert }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.keys}>
      {keyNames.map((keyName) => (
        <Touchable
          key={keyName}
          label={t(`formula.key.${keyName}`)}
          onPress={() => onInsert(KEY_TEXTS[keyName])}
          style={styles.key}
        >
          <Text preset="title" style={styles.glyph}>
            {KEY_TEXTS[keyName].trim()}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  keys: { flexDirection: 'row', gap: SPACING.xs },
  glyph: { fontWeight: FONT_WEIGHTS.regular },
  key: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: theme.surfaceMuted,
  },
}));
