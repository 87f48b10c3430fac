import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QUESTION_COUNT } from '../../../constants/quiz';
import { ROUTES } from '../../../constants/routes';
import { TOOL_SECTIONS } from '../../../constants/tools';
import { getBestScores } from '../../../utils/quiz/getBestScores';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useTranslation } from '../../hooks/useTranslation';
import { useAppStore } from '../../store/useAppStore';
import { CARD_GAP, ToolCard } from './ToolCard';

// The window width that each column needs, at the normal text size.
const WIDTH_PER_COLUMN = 190;
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** Returns the number of cards a line that spreads `cardCount` cards evenly over the fewest lines. */
function getColumnCount(cardCount, { width, fontScale }) {
  const minColumnCount = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  const maxColumnCount = Math.max(
    minColumnCount,
    Math.floor(width / (WIDTH_PER_COLUMN * fontScale)),
  );
  return Math.ceil(cardCount / Math.ceil(cardCount / maxColumnCount));
}

/** Returns the best quiz score over all levels, or null before the first attempt. */
function selectBestScore({ attempts }) {
  if (attempts.length === 0) return null;
  return Math.max(...Object.values(getBestScores(attempts)));
}

export function ToolsScreen({ navigation }) {
  const { t } = useTranslation();
  const windowDimensions = useWindowDimensions();
  const bestScore = useAppStore(selectBestScore);

  function getCaption(toolId) {
    if (toolId !== 'quizSetup' || bestScore === null) return t(`tools.${toolId}.caption`);
    return t('tools.quizSetup.bestScore', { score: bestScore, total: QUESTION_COUNT });
  }

  return (
    <Screen isTab title={t('tabs.tools')}>
      {TOOL_SECTIONS.map(({ id, toolIds }) => (
        <Section key={id} title={t(`tools.sections.${id}`)}>
          <View style={styles.cards}>
            {toolIds.map((toolId) => (
              <ToolCard
                key={toolId}
                toolId={toolId}
                caption={getCaption(toolId)}
                columnCount={getColumnCount(toolIds.length, windowDimensions)}
                onPress={() => navigation.navigate(ROUTES[toolId])}
              />
            ))}
          </View>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
