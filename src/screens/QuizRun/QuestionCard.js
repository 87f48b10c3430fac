import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { spellSymbol } from '../../../utils/quiz/spellSymbol';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { SymbolTile } from './SymbolTile';

// Sizes in points. Below MIN_STACKED_TILE_SIZE the text moves beside the tile.
const FEEDBACK_HEIGHT = 48;
const STACKED_SPACING = 72;
const MIN_STACKED_TILE_SIZE = 100;
const MIN_TILE_SIZE = 56;
const MAX_COMPACT_TILE_SIZE = 104;
const MAX_TILE_SIZE = 208;
const MAX_TABLET_TILE_SIZE = 280;

function getCardLayout(availableHeight, fontScale, maxTileSize) {
  const stackedTileSize = availableHeight - STACKED_SPACING - FEEDBACK_HEIGHT * fontScale;
  if (stackedTileSize >= MIN_STACKED_TILE_SIZE) {
    return { isCompact: false, tileSize: Math.min(maxTileSize, stackedTileSize) };
  }
  const compactTileSize = Math.max(MIN_TILE_SIZE, availableHeight - SPACING.xl);
  return { isCompact: true, tileSize: Math.min(MAX_COMPACT_TILE_SIZE, compactTileSize) };
}

function Prompt({ element, textStyle }) {
  const { t } = useTranslation();
  useAnnouncement(t('quiz.spokenPrompt', { letters: spellSymbol(element.symbol) }));
  return (
    <Text preset="headline" style={textStyle}>
      {t('quiz.prompt')}
    </Text>
  );
}

function Feedback({ element, isCorrect, textStyle }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const outcome = isCorrect ? 'correct' : 'wrong';
  const color = isCorrect ? 'success' : 'danger';
  const name = element.names[language];
  useAnnouncement(t(`quiz.feedback.${outcome}.spoken`, { name }));
  return (
    <>
      <View style={styles.verdict}>
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={theme[color]} />
        <Text preset="headline" color={color} style={styles.verdictText}>
          {t(`quiz.feedback.${outcome}.title`)}
        </Text>
      </View>
      <Text style={textStyle}>{t(`quiz.feedback.${outcome}.detail`, { name, z: element.z })}</Text>
    </>
  );
}

/** The symbol with its question or, once there is an `answer`, with the feedback. */
export function QuestionCard({ element, answer, availableHeight }) {
  const { fontScale } = useWindowDimensions();
  const { isTablet } = useWindowClass();
  const maxTileSize = isTablet ? MAX_TABLET_TILE_SIZE : MAX_TILE_SIZE;
  const { isCompact, tileSize } = getCardLayout(availableHeight, fontScale, maxTileSize);
  const textStyle = isCompact ? null : styles.centeredText;
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <SymbolTile element={element} size={tileSize} isRevealed={Boolean(answer)} />
      <View accessible style={isCompact ? styles.compactTexts : styles.texts}>
        {answer ? (
          <Feedback element={element} isCorrect={answer.isCorrect} textStyle={textStyle} />
        ) : (
          <Prompt element={element} textStyle={textStyle} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  compactCard: { flexDirection: 'row', padding: SPACING.md, gap: SPACING.md },
  // As tall as the feedback, so that the tile stays still when that replaces the question.
  texts: { minHeight: FEEDBACK_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  compactTexts: { flex: 1, gap: 2 },
  centeredText: { textAlign: 'center' },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  verdictText: { flexShrink: 1 },
});
