import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BLOCKS, CATEGORIES } from '../../../constants/categories';
import { SPACING } from '../../../constants/spacing';
import { CategoryChip } from '../../components/CategoryChip';
import { Chip, ChipGroup } from '../../components/Chip';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';

function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/**
 * The block and category chips. `filters` is `{blocks, categories}`. With `isCompact` all chips
 * share one scrolling line, and a block shows only its letter.
 */
export const SearchFilters = memo(function SearchFilters({ filters, onChange, isCompact, style }) {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const { blocks, categories } = filters;
  const isGroupScrolling = !isCompact && !isWide;

  const groups = (
    <>
      <ChipGroup
        label={t('property.block')}
        isScrolling={isGroupScrolling}
        style={isCompact && styles.compactBlocks}
      >
        {BLOCKS.map((block) => (
          <Chip
            key={block}
            title={isCompact ? block : t('search.block', { block })}
            label={t('search.block', { block })}
            isSelected={blocks.includes(block)}
            onPress={() => onChange({ categories, blocks: toggleValue(blocks, block) })}
          />
        ))}
      </ChipGroup>
      <ChipGroup label={t('property.category')} isScrolling={isGroupScrolling}>
        {CATEGORIES.map((category) => (
          <CategoryChip
            key={category}
            category={category}
            isSelected={categories.includes(category)}
            onPress={() => onChange({ blocks, categories: toggleValue(categories, category) })}
          />
        ))}
      </ChipGroup>
    </>
  );

  return (
    <View style={style}>
      {isCompact ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          {groups}
        </ScrollView>
      ) : (
        groups
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  compactBlocks: { columnGap: SPACING.xs, paddingRight: 0 },
});
