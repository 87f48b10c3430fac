import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { Card } from '../../components/Card';
import { ElementTile } from '../../components/ElementTile';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useAppStore } from '../../store/useAppStore';

const MAX_TILE_COUNT = 5;

/** Opens the review, and previews the elements that wait in it. */
export function ReviewCard({ onPress }) {
  const theme = useTheme();
  const { t } = useTranslation();
  const missedElements = useAppStore((state) => state.missedElements);
  const count = missedElements.length;
  const title = t('quiz.review.title');
  const status = count > 0 ? t('quiz.review.waiting', { count }) : t('quiz.review.emptyTitle');

  return (
    <Section title={t('quiz.review.section')}>
      <Card style={styles.card}>
        <Touchable label={`${title}, ${status}`} onPress={onPress} style={styles.button}>
          <View style={styles.texts}>
            <Text preset="headline">{title}</Text>
            <Text preset="caption" color="textSecondary">
              {status}
            </Text>
          </View>
          <Icon name="chevron-forward" size={20} color={theme.textSecondary} />
        </Touchable>
        {count > 0 && (
          <View style={styles.tiles}>
            {missedElements.slice(0, MAX_TILE_COUNT).map(({ z }) => (
              <ElementTile key={z} element={getElement(z)} size={40} />
            ))}
          </View>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, gap: 2 },
  tiles: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
