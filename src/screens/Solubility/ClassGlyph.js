import { SOLUBILITY_COLORS } from '../../../constants/solubilityColors';
import { Icon } from '../../components/Icon';
import { useThemeVariant } from '../../hooks/useTheme';

// The circle fills as more of the salt stays solid.
const ICONS_BY_CLASS = {
  soluble: 'ellipse-outline',
  slight: 'contrast',
  insoluble: 'ellipse',
  reacts: 'flash',
};

/** Returns `{fill, text}` of `solubilityClass` in the theme in force. */
export function useClassColors(solubilityClass) {
  return useThemeVariant(SOLUBILITY_COLORS)[solubilityClass];
}

/** The shape that tells a class without its colour. It goes on the class's fill. */
export function ClassGlyph({ solubilityClass, size }) {
  const { text } = useClassColors(solubilityClass);
  return <Icon name={ICONS_BY_CLASS[solubilityClass]} size={size} color={text} />;
}
