import { View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/spacing';
import { Suggestions } from '../../components/FormulaForm/Suggestions';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

/** Explains a result of `suggestLookalike` in words, since NaCI and NaCl look the same. */
export function LookalikeNote({ lookalike, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      {lookalike.causes.map((cause) => (
        <Text key={cause}>{t(`molarMass.lookalike.${cause}`)}</Text>
      ))}
      <Suggestions texts={[lookalike.formula]} onSelect={onSelect} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  note: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: theme.background,
  },
}));
