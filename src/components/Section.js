import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { Text } from './Text';

/** A labelled group. `action` is a control at the end of the label's line. */
export function Section({ title, action, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          preset="label"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1, paddingHorizontal: SPACING.xs },
});
