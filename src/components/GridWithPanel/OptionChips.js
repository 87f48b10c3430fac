import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { Chip, ChipGroup } from '../Chip';

/** One scrolling line of `options`, each `{value, title}`, that runs into the panel's margins. */
export function OptionChips({ label, options, value, onChange }) {
  return (
    <View style={styles.fullBleed}>
      <ChipGroup isScrolling role="radiogroup" label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            title={option.title}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -SPACING.lg },
});
