import { View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/spacing';
import { getErrorExcerpt } from '../../../utils/formula/getErrorExcerpt';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../Card';
import { InlineError } from '../InlineError';
import { Text } from '../Text';
import { Suggestions } from './Suggestions';

/** Shows `message`, the range of `error` marked in `typedText`, and the error's suggestions. */
export function FormulaError({ error, message, typedText, onSelectSuggestion }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const excerpt = getErrorExcerpt(typedText, error);
  return (
    <Card>
      <InlineError message={message} />
      {excerpt && (
        <View
          accessible
          role="img"
          aria-label={t('formula.errorPosition', {
            position: error.index + 1,
            text: excerpt.marked,
          })}
          style={styles.excerpt}
        >
          <Text preset="headline" style={styles.excerptText}>
            {excerpt.before}
            <Text preset="headline" color="surface" style={styles.mark}>
              {excerpt.marked}
            </Text>
            {excerpt.after}
          </Text>
        </View>
      )}
      {error.suggestions && <Suggestions texts={error.suggestions} onSelect={onSelectSuggestion} />}
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  excerpt: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: theme.background },
  excerptText: { letterSpacing: 1 },
  mark: { backgroundColor: theme.danger },
}));
