import { StyleSheet, View } from 'react-native';

import { CATEGORIES } from '../../../constants/categories';
import { RADIUS } from '../../../constants/spacing';
import { fitFontSize } from '../../../utils/format/fitFontSize';
import { Swatch } from '../../components/Swatch';
import { GraphicText } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

const COLUMN_COUNT = 2;
const ROW_COUNT = CATEGORIES.length / COLUMN_COUNT;

/** The category legend, drawn to fit the gap above the transition metals. It zooms with the table. */
export function GapLegend({
  width,
  height,
  highlightedCategory,
  onToggleCategory,
  onKeyboardFocus,
}) {
  const theme = useTheme();
  const { t } = useTranslation();
  const entrySize = { width: (width * 0.94) / COLUMN_COUNT, height: (height * 0.94) / ROW_COUNT };
  const names = CATEGORIES.map((category) => t(`category.name.${category}`));
  const fontSize = Math.min(
    ...names.map((name) => fitFontSize(name, entrySize.width * 0.8, entrySize.height * 0.55)),
  );

  return (
    <View
      role="group"
      aria-label={t('table.categories')}
      style={[styles.legend, { height: height * 0.95 }]}
    >
      {CATEGORIES.map((category, index) => {
        const isSelected = category === highlightedCategory;
        const { fill, strong } = theme.category[category];
        return (
          <Touchable
            key={category}
            role="checkbox"
            label={names[index]}
            aria-checked={isSelected}
            onPress={() => onToggleCategory(category)}
            onKeyboardFocus={onKeyboardFocus}
            style={[
              styles.entry,
              entrySize,
              { gap: fontSize * 0.5, paddingLeft: fontSize * 0.6 },
              isSelected && { backgroundColor: theme.accent },
            ]}
          >
            <Swatch fill={fill} borderColor={strong} size={fontSize} />
            <GraphicText size={fontSize} color={isSelected ? theme.onAccent : theme.text}>
              {names[index]}
            </GraphicText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { alignSelf: 'stretch', flexWrap: 'wrap', alignContent: 'center' },
  entry: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
});
