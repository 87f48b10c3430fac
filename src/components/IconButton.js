import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS } from '../../constants/spacing';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A 44-point button that shows only an icon. `color` is a colour value. */
export function IconButton({ icon, size, color, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
