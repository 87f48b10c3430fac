import { View } from 'react-native';

import { RADIUS } from '../../constants/spacing';
import { createThemedStyles } from '../hooks/useTheme';

/** A decorative bar filled to `fraction` (0 to 1). Show its value as text beside it. */
export function Bar({ fraction, color, height = 8, style }) {
  const styles = useStyles();
  const minWidth = fraction > 0 ? height : 0;
  return (
    <View style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          { width: `${fraction * 100}%`, minWidth, height, backgroundColor: color },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: { backgroundColor: theme.surfaceMuted, borderRadius: RADIUS.pill },
  fill: { borderRadius: RADIUS.pill },
}));
