import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QUESTION_COUNT, QUIZ_LEVELS } from '../../../constants/quiz';
import { ROUTES } from '../../../constants/routes';
import { SPACING } from '../../../constants/spacing';
import { getBestScores } from '../../../utils/quiz/getBestScores';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useTranslation } from '../../hooks/useTranslation';
import { useAppStore } from '../../store/useAppStore';
import { LevelCard } from './LevelCard';
import { RecentAttempts } from './RecentAttempts';
import { ReviewCard } from './ReviewCard';

export function QuizSetupScreen({ navigation }) {
  const { t } = useTranslation();
  const attempts = useAppStore((state) => state.attempts);
  const bestScores = useMemo(() => getBestScores(attempts), [attempts]);
  const [selectedLevel, setSelectedLevel] = useState(attempts[0]?.level ?? QUIZ_LEVELS[0]);
  const levelsTitle = t('quiz.chooseLevel', { questionCount: QUESTION_COUNT });

  return (
    <Screen title={t('tools.quizSetup.title')}>
      <Columns
        start={
          <>
            <Section title={levelsTitle}>
              <View role="radiogroup" aria-label={levelsTitle} style={styles.levels}>
                {QUIZ_LEVELS.map((level) => (
                  <LevelCard
                    key={level}
                    level={level}
                    bestScore={bestScores[level]}
                    isSelected={level === selectedLevel}
                    onPress={() => setSelectedLevel(level)}
                  />
                ))}
              </View>
            </Section>
            <Button
              title={t('quiz.start')}
              icon="play"
              onPress={() => navigation.navigate(ROUTES.quizRun, { level: selectedLevel })}
            />
          </>
        }
        end={
          <>
            <ReviewCard onPress={() => navigation.navigate(ROUTES.quizRun, { isReview: true })} />
            <RecentAttempts attempts={attempts} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  levels: { gap: SPACING.sm },
});
