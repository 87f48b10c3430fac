import { use } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import {
  ELEMENT_NAME_FONT_FAMILY,
  FONT_FAMILY,
  FONT_WEIGHTS,
  MAX_FONT_SCALE,
  TEXT_PRESETS,
} from '../../constants/typography';
import { useTheme } from '../hooks/useTheme';
import { LanguageContext } from '../hooks/useTranslation';

// Han characters outside Unicode's original block, such as 𨧀 and 鿫, which phone fonts lack.
const RARE_HAN_PATTERN = /([\u3400-\u4DBF\u9FA6-\u9FFF\u{20000}-\u{2FFFF}])/u;
const GRAPHIC_LINE_HEIGHT_RATIO = 1.2;

function useFontCoverage(children) {
  const language = use(LanguageContext);
  if (language !== 'zh-Hant' || typeof children !== 'string') return children;
  // Splitting on a capturing pattern puts the matches at the odd indexes.
  return children.split(RARE_HAN_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={styles.rareHan}>
        {part}
      </NativeText>
    ),
  );
}

/** Text that follows the system's text size. `color` names a theme colour. */
export function Text({ preset = 'body', color = 'text', isTabular, style, children, ...props }) {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.base,
        presetStyles[preset],
        isTabular && styles.tabular,
        { color: theme[color] },
        style,
      ]}
      {...props}
    >
      {useFontCoverage(children)}
    </NativeText>
  );
}

/** Text inside a tile or diagram, sized by the graphic. `color` is a colour value. */
export function GraphicText({ size, weight = 'regular', color, style, children, ...props }) {
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        styles.base,
        weightStyles[weight],
        { color, fontSize: size, lineHeight: size * GRAPHIC_LINE_HEIGHT_RATIO },
        style,
      ]}
      {...props}
    >
      {useFontCoverage(children)}
    </NativeText>
  );
}

const presetStyles = StyleSheet.create(TEXT_PRESETS);

const weightStyles = StyleSheet.create({
  regular: { fontWeight: FONT_WEIGHTS.regular },
  semiBold: { fontWeight: FONT_WEIGHTS.semiBold },
  bold: { fontWeight: FONT_WEIGHTS.bold },
});

const styles = StyleSheet.create({
  base: { fontFamily: FONT_FAMILY, includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
  rareHan: { fontFamily: ELEMENT_NAME_FONT_FAMILY },
});
