import { StyleSheet, View } from 'react-native';

import { EXAMPLE_COMPARISONS } from '../../../constants/compare';
import { SPACING } from '../../../constants/spacing';
import { getElementBySymbol } from '../../../utils/dataset/elements';
import { ListCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { ElementTile } from '../../components/ElementTile';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../hooks/useTranslation';

function ExampleRow({ example, onSelect }) {
  const { t } = useTranslation();
  const elements = example.symbols.map(getElementBySymbol);
  const title = t(`compare.example.${example.id}`);
  return (
    <Touchable
      label={[title, ...elements.map(({ z, symbol }) => `${z} ${symbol}`)].join(', ')}
      onPress={() => onSelect(elements.map(({ z }) => z))}
      style={styles.row}
    >
      <Text preset="bodyStrong" style={styles.title}>
        {title}
      </Text>
      <View style={styles.tiles}>
        {elements.map((element) => (
          <ElementTile key={element.z} element={element} size={40} />
        ))}
      </View>
    </Touchable>
  );
}

/** Invites a first element, and offers examples that call `onSelectExample(atomicNumbers)`. */
export function EmptyComparison({ onChoose, onSelectExample }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Columns
        start={
          <EmptyState
            elements={['V', 'S'].map(getElementBySymbol)}
            title={t('compare.emptyTitle')}
            message={t('compare.emptyMessage')}
            actionTitle={t('common.chooseElement')}
            onAction={onChoose}
          />
        }
        end={
          <Section title={t('compare.examples')}>
            <ListCard>
              {EXAMPLE_COMPARISONS.map((example) => (
                <ExampleRow key={example.id} example={example} onSelect={onSelectExample} />
              ))}
            </ListCard>
          </Section>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flexShrink: 1 },
  tiles: { flexDirection: 'row', gap: SPACING.xs },
});
