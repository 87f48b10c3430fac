import { isRunFinished } from '../../../utils/quiz/runSteps';
import { Screen } from '../../components/Screen';
import { PressGuardContext } from '../../hooks/usePressGuard';
import { useTranslation } from '../../hooks/useTranslation';
import { AbandonGuard } from './AbandonGuard';
import { EmptyReview } from './EmptyReview';
import { QuestionView } from './QuestionView';
import { QuizSummary } from './QuizSummary';
import { ReviewSummary } from './ReviewSummary';
import { useQuizRun } from './useQuizRun';

export function QuizRunScreen({ route }) {
  const { level, isReview = false } = route.params;
  const { t } = useTranslation();
  const { run, result, pressGuard, submitAnswer, advance, restart } = useQuizRun(level, isReview);
  const isFinished = isRunFinished(run);

  function renderContent() {
    if (run.questions.length === 0) return <EmptyReview />;
    if (!isFinished) return <QuestionView run={run} onAnswer={submitAnswer} onNext={advance} />;
    if (isReview) return <ReviewSummary run={run} result={result} onContinue={restart} />;
    return <QuizSummary run={run} level={level} result={result} onRetry={restart} />;
  }

  return (
    <Screen
      hasTextField
      isScrolling={false}
      title={t(isReview ? 'quiz.review.title' : 'tools.quizSetup.title')}
    >
      <PressGuardContext value={pressGuard}>{renderContent()}</PressGuardContext>
      {/* A review saves each correct answer at once, so leaving it loses nothing. */}
      <AbandonGuard isEnabled={!isReview && !isFinished} />
    </Screen>
  );
}
