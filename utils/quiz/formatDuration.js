const SECONDS_PER_MINUTE = 60;

/** Formats `durationSec` as "41 s" or "1 min 7 s". */
export function formatDuration(durationSec, t) {
  const minutes = Math.floor(durationSec / SECONDS_PER_MINUTE);
  const seconds = durationSec % SECONDS_PER_MINUTE;
  return minutes === 0
    ? t('quiz.duration.seconds', { seconds })
    : t('quiz.duration.minutes', { minutes, seconds });
}
