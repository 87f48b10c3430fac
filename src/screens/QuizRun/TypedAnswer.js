import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ANSWER_LENGTH } from '../../../constants/quiz';
import { SPACING } from '../../../constants/spacing';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { PressGuardContext } from '../../hooks/usePressGuard';
import { useTranslation } from '../../hooks/useTranslation';

/**
 * The name field, and the button that skips, checks or moves on. The text is graded only on submit,
 * never while an input method composes it. The field stays focused and editable through the run so
 * that the keyboard stays open; during the feedback it ignores changes.
 */
export function TypedAnswer({ answer, nextTitle, onAnswer, onNext }) {
  const { t } = useTranslation();
  const pressGuard = use(PressGuardContext);
  const [typedText, setTypedText] = useState('');
  const willSkip = !answer && typedText.trim() === '';

  function handleChangeText(text) {
    if (!answer) setTypedText(text);
  }

  function handlePress() {
    if (answer) {
      setTypedText('');
      onNext();
    } else {
      onAnswer({ typedText });
    }
  }

  // Only the button skips: a stray Enter in an empty field must not cost a point.
  function handleSubmitEditing() {
    if (!willSkip && !pressGuard.isPressBlocked()) handlePress();
  }

  return (
    <View style={styles.row}>
      <TextField
        autoFocus
        label={t('quiz.nameField')}
        placeholder={t('quiz.nameField')}
        maxLength={MAX_ANSWER_LENGTH}
        enterKeyHint="go"
        submitBehavior="submit"
        hasError={answer?.isCorrect === false}
        value={typedText}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmitEditing}
        style={styles.field}
      />
      <Button
        variant={willSkip ? 'secondary' : 'primary'}
        title={answer ? nextTitle : t(willSkip ? 'quiz.skip' : 'quiz.check')}
        onPress={handlePress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The field takes the spare width; the button grows only when large text wraps it to its own line.
  field: { flexGrow: 100, flexBasis: '50%' },
  button: { flexGrow: 1, minWidth: 104 },
});
