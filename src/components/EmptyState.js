import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useWindowClass } from '../hooks/useWindowClass';
import { Button } from './Button';
import { ElementTile } from './ElementTile';
import { Text } from './Text';

const TILE_TRANSFORMS = [
  [{ translateY: 6 }, { rotate: '-9deg' }],
  [{ translateY: -6 }, { rotate: '3deg' }],
  [{ translateY: 8 }, { rotate: '10deg' }],
  [{ translateY: -2 }, { rotate: '-5deg' }],
];

/** An empty or error state: up to four `elements` as tiles, a sentence and the action that leads on. */
export function EmptyState({ elements, title, message, actionTitle, onAction, style }) {
  const { isShort } = useWindowClass();
  return (
    <View style={[styles.container, isShort && styles.shortContainer, style]}>
      <View style={styles.tiles}>
        {elements.map((element, index) => (
          <ElementTile
            key={index}
            element={element}
            size={isShort ? 44 : 62}
            style={{ transform: TILE_TRANSFORMS[index] }}
          />
        ))}
      </View>
      <Text preset="headline" style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      {actionTitle && <Button title={actionTitle} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  shortContainer: { paddingVertical: SPACING.md },
  tiles: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.lg },
  text: { maxWidth: 360, textAlign: 'center' },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
