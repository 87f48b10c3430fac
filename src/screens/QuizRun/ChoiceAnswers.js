import { View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';

const APPEARANCES = {
  open: { color: 'text' },
  correct: { color: 'success', icon: 'checkmark-circle' },
  wrong: { color: 'danger', icon: 'close-circle' },
  other: { color: 'textSecondary' },
};

function getChoiceStatus(z, answer) {
  if (!answer) return 'open';
  if (z === answer.z) return 'correct';
  return z === answer.chosenZ ? 'wrong' : 'other';
}

function Choice({ element, status, onPress }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t, language } = useTranslation();
  const { color, icon } = APPEARANCES[status];
  const name = element.names[language];
  const { isTablet } = useWindowClass();
  const isOpen = status === 'open';
  return (
    <Touchable
      label={isOpen ? name : t(`quiz.choiceLabel.${status}`, { name, symbol: element.symbol })}
      testID="quiz-choice"
      onPress={onPress}
      style={[styles.choice, isTablet && styles.tallChoice, icon && { borderColor: theme[color] }]}
    >
      <Text preset="headline" color={color} style={styles.name}>
        {name}
      </Text>
      {icon && <Icon name={icon} color={theme[color]} />}
      {!isOpen && (
        <Text preset="bodyStrong" color={color} style={styles.symbol}>
          {element.symbol}
        </Text>
      )}
    </Touchable>
  );
}

/**
 * The names to choose from, and the button that skips or moves on. A disabled or unmounted control
 * loses the keyboard focus, so the same controls serve every question and none is ever disabled:
 * after an `answer` the choices ignore presses, and their labels state the outcome.
 */
export function ChoiceAnswers({ choices, answer, nextTitle, onAnswer, onNext }) {
  const styles = useStyles();
  const { t } = useTranslation();

  function handleChoice(chosenZ) {
    if (!answer) onAnswer({ chosenZ });
  }

  return (
    <View style={styles.list}>
      {choices.map((z, index) => (
        <Choice
          key={index}
          element={getElement(z)}
          status={getChoiceStatus(z, answer)}
          onPress={() => handleChoice(z)}
        />
      ))}
      <Button
        variant={answer ? 'primary' : 'secondary'}
        title={answer ? nextTitle : t('quiz.skip')}
        onPress={answer ? onNext : () => onAnswer({})}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  list: { gap: SPACING.sm },
  choice: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: theme.separator,
    backgroundColor: theme.surface,
  },
  tallChoice: { minHeight: 96, paddingHorizontal: SPACING.xl },
  name: { flex: 1 },
  symbol: { minWidth: 26, textAlign: 'right' },
  button: { marginTop: SPACING.xs },
}));
