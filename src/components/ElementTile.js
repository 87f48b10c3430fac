import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { GraphicText } from './Text';

/** A decorative square with an element's number and symbol. Name the element in text beside it. */
export function ElementTile({ element, size = 44, style }) {
  const { fill, text } = useTheme().category[element.category];
  const sizeStyle = { width: size, height: size, borderRadius: size * 0.23, backgroundColor: fill };
  return (
    <View aria-hidden style={[styles.tile, sizeStyle, style]}>
      <GraphicText size={size * 0.23} color={text}>
        {element.z}
      </GraphicText>
      <GraphicText size={size * 0.41} weight="bold" color={text}>
        {element.symbol}
      </GraphicText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
