import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../../constants/spacing';
import { describeChain } from '../../../utils/nuclide/describeDecay';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { DecayChainStep } from './DecayChainStep';

/** A disclosure that lists the steps of a `chain` and says how it ends. */
export function DecayChainCard({ chain, isExpanded, onToggle, onLayout }) {
  const theme = useTheme();
  const { t } = useTranslation();
  const { title, summary } = describeChain(chain, t);
  useAnnouncement(isExpanded ? summary : null);

  return (
    <ListCard onLayout={onLayout}>
      <Touchable label={title} aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
        <Text preset="bodyStrong" color="accent" style={styles.title}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color={theme.accent} />
      </Touchable>
      {isExpanded && (
        <View style={styles.body}>
          <Text>{summary}</Text>
          <View role="list" aria-label={title}>
            {chain.steps.map(({ nuclide }, index) => (
              <DecayChainStep
                key={index}
                nuclide={nuclide}
                isFirst={index === 0}
                isLast={index === chain.steps.length - 1}
              />
            ))}
          </View>
          <Text preset="caption" color="textSecondary">
            {t('chart.chain.note')}
          </Text>
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
  body: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
