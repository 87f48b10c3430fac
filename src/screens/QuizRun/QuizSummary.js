import { useNavigation } from '@react-navigation/native';

import { MIN_GOOD_SCORE, QUESTION_COUNT } from '../../../constants/quiz';
import { ROUTES } from '../../../constants/routes';
import { formatDuration } from '../../../utils/quiz/formatDuration';
import { getAskedElements, getMissedElements, getScore } from '../../../utils/quiz/runResults';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { useTranslation } from '../../hooks/useTranslation';
import { ElementTiles } from './ElementTiles';
import { SummaryLayout } from './SummaryLayout';

function getRating(score) {
  if (score === QUESTION_COUNT) return 'perfect';
  return score >= MIN_GOOD_SCORE ? 'good' : 'low';
}

export function QuizSummary({ run, level, result, onRetry }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const score = getScore(run);
  const missedAtomicNumbers = getMissedElements(run);
  const counts = { score, total: QUESTION_COUNT };

  return (
    <SummaryLayout
      ring={{ ...counts, label: t('quiz.scoreLabel', counts) }}
      title={t(`quiz.rating.${getRating(score)}`)}
      details={`${t(`quiz.level.${level}`)} · ${formatDuration(result.durationSec, t)}`}
      badge={result.isNewBest ? t('quiz.newBest') : null}
      action={{ title: t('quiz.retry'), onPress: onRetry }}
    >
      {missedAtomicNumbers.length === 0 ? (
        <Section title={t('quiz.allCorrect')}>
          <ElementTiles atomicNumbers={getAskedElements(run)} />
        </Section>
      ) : (
        <Section
          title={t('quiz.missedElements')}
          action={
            <Button
              variant="plain"
              title={t('quiz.review.title')}
              onPress={() => navigation.replace(ROUTES.quizRun, { isReview: true })}
            />
          }
        >
          <ElementTiles atomicNumbers={missedAtomicNumbers} />
        </Section>
      )}
    </SummaryLayout>
  );
}
