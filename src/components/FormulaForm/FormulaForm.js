import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { useTextScale } from '../../hooks/useTextScale';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';
import { FormulaKeys } from './FormulaKeys';

// In points at the normal text size: two lines, and about five.
const MIN_MULTILINE_HEIGHT = 72;
const MAX_MULTILINE_HEIGHT = 160;

/**
 * The field, keys and submit button for `form`, from useFormulaForm. The button is beside a one-line
 * field and below a multi-line one. `error` is the element to show when the text is rejected.
 */
export function FormulaForm({
  form,
  label,
  keyNames,
  submitTitle,
  onSubmit,
  isMultiline = false,
  error,
}) {
  const { t } = useTranslation();
  const theme = useTheme();
  const inputRef = useRef(null);
  const textScale = useTextScale();
  const multilineStyle = [
    styles.multilineInput,
    { minHeight: MIN_MULTILINE_HEIGHT * textScale, maxHeight: MAX_MULTILINE_HEIGHT * textScale },
  ];

  function handleInsert(insertion) {
    inputRef.current.focus();
    form.insertText(insertion);
  }

  function handleClear() {
    inputRef.current.focus();
    form.changeText('');
  }

  const handleSubmit = () => onSubmit(form.text);
  const submitButton = <Button title={submitTitle} onPress={handleSubmit} style={styles.submit} />;
  const clearButton = (
    <IconButton
      icon="close-circle"
      size={20}
      color={theme.textSecondary}
      label={t('common.clearText')}
      onPress={handleClear}
    />
  );

  return (
    <View style={styles.form}>
      <View style={styles.line}>
        <TextField
          ref={inputRef}
          label={label}
          placeholder={label}
          value={form.text}
          selection={form.forcedSelection}
          hasError={Boolean(error)}
          multiline={isMultiline}
          keyboardType="ascii-capable"
          enterKeyHint="go"
          submitBehavior="submit"
          onChangeText={form.changeText}
          onSelectionChange={({ nativeEvent }) => form.changeSelection(nativeEvent.selection)}
          onSubmitEditing={handleSubmit}
          trailing={form.text !== '' && clearButton}
          style={styles.field}
          inputStyle={[styles.input, isMultiline && multilineStyle]}
        />
        {!isMultiline && submitButton}
      </View>
      <FormulaKeys keyNames={keyNames} onInsert={handleInsert} />
      {error}
      {isMultiline && submitButton}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The field takes the spare width of a shared line, and a wrapped button fills its own line.
  field: { flexGrow: 1000, flexShrink: 1, flexBasis: 164 },
  submit: { flexGrow: 1 },
  input: { minHeight: 50, paddingRight: 0 },
  multilineInput: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
});
