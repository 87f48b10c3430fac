import { View } from 'react-native';

import { DECAY_COLORS } from '../../../constants/decayColors';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { fitFontSize } from '../../../utils/format/fitFontSize';
import { describeNuclide, formatDominantMode } from '../../../utils/nuclide/describeDecay';
import { formatHalfLife, formatNuclideName } from '../../../utils/nuclide/formatNuclide';
import { GraphicText, Text } from '../../components/Text';
import { createThemedStyles, useThemeVariant } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

const BADGE_WIDTH = 40;
const BADGE_FONT_SIZE = 15;

/** A nuclide of a decay chain: its decay on a connecting line, its name and its half-life. */
export function DecayChainStep({ nuclide, isFirst, isLast }) {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const { fill, text } = useThemeVariant(DECAY_COLORS)[nuclide.decayMode];
  const mode = formatDominantMode(nuclide, t);
  const fontSize = fitFontSize(mode, BADGE_WIDTH - SPACING.xs, BADGE_FONT_SIZE);

  return (
    <View
      accessible
      role="listitem"
      aria-label={describeNuclide(nuclide, t, language)}
      style={styles.row}
    >
      <View style={styles.timeline}>
        <View style={[styles.connector, !isFirst && styles.drawnConnector]} />
        <View style={[styles.badge, { backgroundColor: fill }]}>
          <GraphicText size={fontSize} weight="semiBold" color={text}>
            {mode}
          </GraphicText>
        </View>
        <View style={[styles.connector, !isLast && styles.drawnConnector]} />
      </View>
      <View style={styles.texts}>
        <Text preset="bodyStrong" style={styles.text}>
          {formatNuclideName(nuclide, t, language)}
        </Text>
        <Text color="textSecondary" style={styles.text}>
          {formatHalfLife(nuclide, t, language) ?? t('common.notDetermined')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  timeline: { alignItems: 'center' },
  connector: { flexGrow: 1, width: 2, minHeight: SPACING.xs },
  drawnConnector: { backgroundColor: theme.outline },
  badge: {
    width: BADGE_WIDTH,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flexShrink: 1 },
}));
