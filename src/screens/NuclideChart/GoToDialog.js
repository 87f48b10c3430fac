import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { EXAMPLE_NUCLIDES } from '../../../constants/nuclideChart';
import { SPACING } from '../../../constants/spacing';
import { getNuclide } from '../../../utils/dataset/nuclides';
import { describeQueryError } from '../../../utils/nuclide/describeQueryError';
import { formatNuclideQuery } from '../../../utils/nuclide/formatNuclide';
import { parseNuclideQuery } from '../../../utils/nuclide/parseNuclideQuery';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useTranslation } from '../../hooks/useTranslation';

// In points at the normal text size. Above the keyboard of a lower window (a phone on its side, or
// one with large text) there is room for the field and its error, but not for a title.
const MIN_TITLED_WINDOW_HEIGHT = 520;

/** Asks for a nuclide and calls `onSelect(nuclide)`. Mount it to show it. */
export function GoToDialog({ onSelect, onDismiss }) {
  const { t, language } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_TITLED_WINDOW_HEIGHT;
  const [query, setQuery] = useState('');
  const [error, setError] = useState(null);
  const title = t('chart.goTo.title');
  const selectNuclide = ({ z, massNumber }) => onSelect(getNuclide(z, massNumber));

  function handleChangeText(text) {
    setQuery(text);
    setError(null);
  }

  function handleSubmit() {
    const result = parseNuclideQuery(query);
    if (result.error) setError(result.error);
    else selectNuclide(result);
  }

  const closeButton = (
    <IconButton icon="close" size={26} label={t('common.close')} onPress={onDismiss} />
  );

  return (
    <Dialog label={title} onDismiss={onDismiss} style={isCompact && styles.widePanel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {!isCompact && (
          <View style={styles.row}>
            <Text role="heading" aria-level={2} preset="headline" style={styles.fill}>
              {title}
            </Text>
            {closeButton}
          </View>
        )}
        <View style={styles.row}>
          <TextField
            autoFocus
            label={t('chart.goTo.field')}
            placeholder={t('chart.goTo.placeholder')}
            enterKeyHint="go"
            submitBehavior="submit"
            hasError={error !== null}
            value={query}
            onChangeText={handleChangeText}
            onSubmitEditing={handleSubmit}
            style={styles.fill}
          />
          <Button title={t('chart.goTo.submit')} onPress={handleSubmit} />
          {isCompact && closeButton}
        </View>
        {error && <InlineError message={describeQueryError(error, t, language)} />}
        <View style={styles.examples}>
          {EXAMPLE_NUCLIDES.map((example) => (
            <Button
              key={example.z}
              variant="secondary"
              title={formatNuclideQuery(example)}
              onPress={() => selectNuclide(example)}
              style={styles.example}
            />
          ))}
        </View>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  widePanel: { maxWidth: 560 },
  content: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  examples: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  example: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
