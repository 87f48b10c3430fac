import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../../constants/spacing';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { ScoreRing } from './ScoreRing';

// Sizes in points. In one column the ring scales with the window, so that the elements stay in view.
const MIN_RING_SIZE = 104;
const TABLET_RING_SIZE = 260;
const RING_HEIGHT_RATIO = 0.19;

function getRingSize(windowHeight, isTablet) {
  return isTablet ? TABLET_RING_SIZE : Math.max(MIN_RING_SIZE, windowHeight * RING_HEIGHT_RATIO);
}

/**
 * The end of a run. `ring` is `{score, total, label}`, `badge` an optional achievement and `action`
 * an optional `{title, onPress}` that is offered beside the button that leaves the screen.
 */
export function SummaryLayout({ ring, title, details, badge, action, children }) {
  const styles = useStyles();
  const theme = useTheme();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { isShort, isWide, isTablet } = useWindowClass();
  const { height: windowHeight } = useWindowDimensions();
  useAnnouncement([title, ring.label, badge].filter(Boolean).join('. '));

  const scoreCard = (
    <Card style={[styles.card, isWide && styles.column, isShort && styles.shortCard]}>
      <ScoreRing {...ring} size={getRingSize(windowHeight, isTablet)} />
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} preset="title" style={styles.centeredText}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.centeredText}>
          {details}
        </Text>
        {badge && (
          <View style={styles.badge}>
            <Icon name="trophy" size={16} color={theme.accent} />
            <Text preset="label" color="accent" style={styles.badgeText}>
              {badge}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View
          style={[
            styles.layout,
            isWide && styles.wideLayout,
            isWide && isShort && styles.topAligned,
          ]}
        >
          {scoreCard}
          <View style={isWide && [styles.column, styles.wideElements]}>{children}</View>
        </View>
      </ScreenScrollView>
      <View style={styles.footer}>
        <Button
          variant={action ? 'secondary' : 'primary'}
          title={t('quiz.backToLevels')}
          onPress={() => navigation.goBack()}
          style={styles.button}
        />
        {action && <Button {...action} style={styles.button} />}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: { paddingBottom: SPACING.sm },
  layout: { flexGrow: 1, gap: SPACING.lg },
  wideLayout: { flexDirection: 'row' },
  // A long list of elements would otherwise push the centred ring out of a short window.
  topAligned: { alignItems: 'flex-start' },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  wideElements: { justifyContent: 'center' },
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  shortCard: { paddingVertical: SPACING.md, gap: SPACING.sm },
  texts: { alignItems: 'center', gap: SPACING.xs },
  centeredText: { textAlign: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: theme.accentMuted,
  },
  badgeText: { flexShrink: 1 },
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
}));
