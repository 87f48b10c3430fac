import { useWindowDimensions, View } from 'react-native';

import { CHOICE_COUNT, LEVEL_RULES, QUESTION_COUNT } from '../../../constants/quiz';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../../constants/spacing';
import { Icon } from '../../components/Icon';
import { MiniTable } from '../../components/MiniTable';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';

const TABLE_WIDTH = 76;
const TABLET_TABLE_WIDTH_RATIO = 0.2;

/** A level to choose: its elements on the table, its rules and its best score (null for none). */
export function LevelCard({ level, bestScore, isSelected, onPress }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  const { isShort, isTablet } = useWindowClass();
  const { width } = useWindowDimensions();
  const tableWidth = isTablet
    ? Math.min(width, MAX_CONTENT_WIDTH) * TABLET_TABLE_WIDTH_RATIO
    : TABLE_WIDTH;
  const { maxZ, isTyped } = LEVEL_RULES[level];
  const name = t(`quiz.level.${level}`);
  const rules = t(isTyped ? 'quiz.typedRules' : 'quiz.choiceRules', {
    maxZ,
    choiceCount: CHOICE_COUNT,
  });
  const hasScore = bestScore !== null;
  const best = hasScore
    ? t('quiz.best', { score: bestScore, total: QUESTION_COUNT })
    : t('quiz.notPlayed');
  const getFill = ({ z, category }) =>
    z <= maxZ ? theme.category[category].strong : theme.separator;

  return (
    <Touchable
      role="radio"
      label={t('quiz.levelLabel', { name, rules, best })}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isShort && styles.shortCard, isSelected && styles.selectedCard]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? theme.accent : theme.outline}
      />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text preset="headline">{name}</Text>
          <Text preset="caption" color="textSecondary">
            {rules}
          </Text>
          <Text
            preset={hasScore ? 'captionStrong' : 'caption'}
            color={hasScore ? 'accent' : 'textSecondary'}
          >
            {best}
          </Text>
        </View>
        <MiniTable width={tableWidth} getFill={getFill} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: theme.surface,
    backgroundColor: theme.surface,
  },
  shortCard: { paddingVertical: 2 },
  selectedCard: { borderColor: theme.accent },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
}));
