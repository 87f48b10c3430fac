import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { typesetFormula } from '../../../utils/formula/typesetFormula';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../Button';
import { Text } from '../Text';

/** A button for each of `texts`. A formula is shown typeset, and an equation as it would be typed. */
export function Suggestions({ texts, onSelect }) {
  const { t } = useTranslation();
  return (
    <View style={styles.suggestions}>
      <Text preset="label" color="textSecondary">
        {t('formula.didYouMean')}
      </Text>
      {texts.map((text) => {
        const title = typesetFormula(text);
        return (
          <Button
            key={text}
            variant="secondary"
            title={title}
            label={t('formula.useSuggestion', { text: title })}
            onPress={() => onSelect(text)}
            style={styles.button}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  button: { maxWidth: '100%' },
});
