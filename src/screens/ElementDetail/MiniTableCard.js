import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/spacing';
import { Card } from '../../components/Card';
import { MiniTable } from '../../components/MiniTable';
import { Text } from '../../components/Text';
import { useTextScale } from '../../hooks/useTextScale';
import { useTheme } from '../../hooks/useTheme';
import { useDetailLayout } from './useDetailLayout';

const THUMBNAIL_WIDTH = 168;
// The text goes under the table when less than this is left beside it, at the default text size.
const MIN_TEXT_WIDTH = 130;
// A word such as "Kernspintomografen" would break in a column of that width.
const LONG_WORD_PATTERN = /[A-Za-zÀ-ÿ]{17}/;
const MIN_LONG_WORD_TEXT_WIDTH = 220;
// Three margins around two columns, and the padding of both cards.
const TWO_COLUMN_GUTTER_WIDTH = 7 * SPACING.lg;

/**
 * A thumbnail of the table that marks `element`, with a sentence beside it. `getFill(other)`
 * colours the other elements.
 */
export function MiniTableCard({ element, label, getFill, children }) {
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const { hasTwoColumns } = useDetailLayout();
  const minTextWidth = LONG_WORD_PATTERN.test(children) ? MIN_LONG_WORD_TEXT_WIDTH : MIN_TEXT_WIDTH;
  const columnWidth = (Math.min(width, MAX_CONTENT_WIDTH) - TWO_COLUMN_GUTTER_WIDTH) / 2;

  function getMarkedFill(other) {
    if (other.z === element.z) return theme.text;
    return getFill(other);
  }

  return (
    <Card style={styles.card}>
      <MiniTable
        width={hasTwoColumns ? Math.floor(columnWidth) : THUMBNAIL_WIDTH}
        getFill={getMarkedFill}
        label={label}
      />
      <View style={[styles.text, { flexBasis: minTextWidth * textScale }]}>
        <Text>{children}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
