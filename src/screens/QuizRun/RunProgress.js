import { View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/spacing';
import { getElementStatuses, getScore } from '../../../utils/quiz/runResults';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

/** One segment for each element of `run`, under the same progress in words. */
export function RunProgress({ run }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const statuses = getElementStatuses(run);
  const score = getScore(run);
  const position = run.isReview
    ? t('quiz.review.remaining', { count: statuses.length - score })
    : t('quiz.position', { number: run.questionIndex + 1, total: statuses.length });

  return (
    <View accessible style={styles.progress}>
      <View style={styles.texts}>
        <Text preset="captionStrong">{position}</Text>
        <Text preset="caption" color="textSecondary">
          {t('quiz.correctCount', { score })}
        </Text>
      </View>
      <View style={styles.segments}>
        {statuses.map((status, index) => (
          <View key={index} style={[styles.segment, styles[status]]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  progress: { gap: 6 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 8, borderRadius: RADIUS.pill },
  pending: { backgroundColor: theme.separator },
  current: { backgroundColor: theme.accent },
  correct: { backgroundColor: theme.success },
  // Hollow, so that it differs from a correct segment by more than its colour.
  wrong: { borderWidth: 2, borderColor: theme.danger },
}));
