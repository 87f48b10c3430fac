import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { Text } from '../../components/Text';

/** A remark under a card. */
export function Footnote({ children }) {
  return (
    <Text preset="caption" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
