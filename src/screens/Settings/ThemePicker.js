import { memo } from 'react';
import { View } from 'react-native';

import { PALETTES } from '../../../constants/palette';
import { SETTING_OPTIONS } from '../../../constants/settings';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MiniTable } from '../../components/MiniTable';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useSetting } from './useSetting';

const PREVIEW_WIDTH = 76;
const PREVIEW_HEIGHT = 52;

const PalettePreview = memo(function PalettePreview({ palette }) {
  const styles = useStyles();
  return (
    <View style={[styles.preview, { backgroundColor: palette.background }]}>
      <MiniTable
        width={PREVIEW_WIDTH - SPACING.md}
        getFill={({ category }) => palette.category[category].strong}
      />
    </View>
  );
});

function ThemeOption({ themeName, isSelected, onPress }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  const title = t(`settings.theme.${themeName}`);
  return (
    <Touchable
      role="radio"
      label={title}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <PalettePreview palette={themeName === 'dark' ? PALETTES.dark : PALETTES.light} />
        {themeName === 'system' && (
          <View style={styles.rightHalf}>
            <PalettePreview palette={PALETTES.dark} />
          </View>
        )}
      </View>
      <Text preset="label" color={isSelected ? 'accent' : 'textSecondary'}>
        {title}
      </Text>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? theme.accent : theme.outline}
      />
    </Touchable>
  );
}

/** The themes, each with a thumbnail of the table in its colours. */
export function ThemePicker() {
  const styles = useStyles();
  const { t } = useTranslation();
  const [selectedThemeName, setThemeName] = useSetting('theme');
  return (
    <Card role="radiogroup" aria-label={t('settings.theme.title')} style={styles.options}>
      {SETTING_OPTIONS.theme.map((themeName) => (
        <ThemeOption
          key={themeName}
          themeName={themeName}
          isSelected={themeName === selectedThemeName}
          onPress={() => setThemeName(themeName)}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  frame: {
    marginBottom: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: theme.separator,
  },
  selectedFrame: { borderColor: theme.accent },
  preview: {
    width: PREVIEW_WIDTH,
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rightHalf: {
    position: 'absolute',
    right: 0,
    width: PREVIEW_WIDTH / 2,
    alignItems: 'flex-end',
    overflow: 'hidden',
  },
}));
