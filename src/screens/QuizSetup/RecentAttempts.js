import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { QUESTION_COUNT, RECENT_ATTEMPT_COUNT } from '../../../constants/quiz';
import { SPACING } from '../../../constants/spacing';
import { formatDuration } from '../../../utils/quiz/formatDuration';
import { Bar } from '../../components/Bar';
import { Card, ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' };

function AttemptRow({ attempt, dateFormat }) {
  const theme = useTheme();
  const { t } = useTranslation();
  const date = dateFormat.format(new Date(attempt.finishedAt));
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text preset="bodyStrong">{t(`quiz.level.${attempt.level}`)}</Text>
        <Text preset="caption" color="textSecondary">
          {`${date} · ${formatDuration(attempt.durationSec, t)}`}
        </Text>
      </View>
      <View style={styles.score}>
        <Text isTabular preset="bodyStrong" style={styles.scoreText}>
          {t('quiz.score', { score: attempt.score, total: QUESTION_COUNT })}
        </Text>
        <Bar fraction={attempt.score / QUESTION_COUNT} color={theme.accent} height={6} />
      </View>
    </View>
  );
}

/** The newest of `attempts`, which are in order from newest to oldest. */
export function RecentAttempts({ attempts }) {
  const { t, language } = useTranslation();
  const dateFormat = useMemo(() => new Intl.DateTimeFormat(language, DATE_OPTIONS), [language]);
  return (
    <Section title={t('quiz.recentAttempts')}>
      {attempts.length === 0 ? (
        <Card>
          <Text color="textSecondary">{t('quiz.noAttempts')}</Text>
        </Card>
      ) : (
        <ListCard>
          {attempts.slice(0, RECENT_ATTEMPT_COUNT).map((attempt) => (
            <AttemptRow key={attempt.id} attempt={attempt} dateFormat={dateFormat} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  score: { minWidth: 88, gap: 6 },
  scoreText: { textAlign: 'right' },
});
