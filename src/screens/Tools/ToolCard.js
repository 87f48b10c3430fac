import { View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/spacing';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { PREVIEW_HEIGHT } from './previews/previewSize';
import { TOOL_PREVIEWS } from './previews/toolPreviews';

export const CARD_GAP = SPACING.md;
const CARD_PADDING = 14;

/** A tool's card. Cards share their line equally, `columnCount` to a line. */
export function ToolCard({ toolId, caption, columnCount, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = t(`tools.${toolId}.title`);
  const Preview = TOOL_PREVIEWS[toolId];
  // Too wide for one more card to fit the line; each card then grows to fill it.
  const flexBasis = `${100 / (columnCount + 1)}%`;
  return (
    <View style={[styles.card, { flexBasis }]}>
      <Touchable
        label={t('tools.cardLabel', { title, caption })}
        onPress={onPress}
        style={styles.button}
      >
        <Text preset="bodyStrong">{title}</Text>
        <Text preset="caption" color="textSecondary">
          {caption}
        </Text>
      </Touchable>
      {/* Drawn over the button, not in it: a button's label must contain all of its text. */}
      <View aria-hidden style={styles.preview}>
        <Preview />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { flexGrow: 1 },
  button: {
    flexGrow: 1,
    padding: CARD_PADDING,
    paddingTop: CARD_PADDING + PREVIEW_HEIGHT + SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: theme.surface,
  },
  preview: {
    position: 'absolute',
    top: CARD_PADDING,
    left: CARD_PADDING,
    right: CARD_PADDING,
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
