import { View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/spacing';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/useTheme';

/** A ListCard row with a title, an optional `badge` (a unit or a licence) and lines below them. */
export function CreditRow({ title, badge, children }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Text preset="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {badge !== undefined && (
          <Text preset="caption" style={styles.badge}>
            {badge}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: theme.surfaceMuted,
  },
}));
