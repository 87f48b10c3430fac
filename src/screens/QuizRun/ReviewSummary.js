import { formatDuration } from '../../../utils/quiz/formatDuration';
import { getAskedElements } from '../../../utils/quiz/runResults';
import { Section } from '../../components/Section';
import { useTranslation } from '../../hooks/useTranslation';
import { useAppStore } from '../../store/useAppStore';
import { ElementTiles } from './ElementTiles';
import { SummaryLayout } from './SummaryLayout';

/** The end of a review round. It offers the next round while missed elements remain. */
export function ReviewSummary({ run, result, onContinue }) {
  const { t } = useTranslation();
  const remainingCount = useAppStore((state) => state.missedElements.length);
  const hasRemaining = remainingCount > 0;
  const atomicNumbers = getAskedElements(run);
  const counts = { score: atomicNumbers.length, total: atomicNumbers.length + remainingCount };
  const status = hasRemaining
    ? t('quiz.review.waiting', { count: remainingCount })
    : t('quiz.review.emptyTitle');

  return (
    <SummaryLayout
      ring={{ ...counts, label: t('quiz.review.ringLabel', counts) }}
      title={t(hasRemaining ? 'quiz.review.roundFinished' : 'quiz.review.finished')}
      details={`${status} · ${formatDuration(result.durationSec, t)}`}
      action={hasRemaining ? { title: t('quiz.review.continue'), onPress: onContinue } : null}
    >
      <Section title={t('quiz.review.reviewedElements')}>
        <ElementTiles atomicNumbers={atomicNumbers} />
      </Section>
    </SummaryLayout>
  );
}
