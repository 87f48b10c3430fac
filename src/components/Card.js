import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { createThemedStyles } from '../hooks/useTheme';

/** A padded surface. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A surface whose children are rows, with a separator between them. Rows pad themselves. */
export function ListCard({ style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualised list, drawn so that the rows together look like a ListCard. */
export function ListCardRow({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, styles.clipped, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

export function Separator({ style }) {
  const styles = useStyles();
  return <View style={[styles.separator, style]} />;
}

const useStyles = createThemedStyles((theme) => ({
  card: { backgroundColor: theme.surface, borderRadius: RADIUS.card },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  clipped: { overflow: 'hidden' },
  row: { flexGrow: 1, backgroundColor: theme.surface },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: SPACING.lg,
    backgroundColor: theme.separator,
  },
}));
