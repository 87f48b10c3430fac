import { View } from 'react-native';

/** The round colour key of a legend entry. */
export function Swatch({ fill, borderColor = fill, size = 12 }) {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: size / 8,
        borderColor,
        backgroundColor: fill,
      }}
    />
  );
}
