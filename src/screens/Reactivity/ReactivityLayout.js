import { ScrollView, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { ScreenScrollView } from '../../components/Screen';
import { createThemedStyles } from '../../hooks/useTheme';
import { useWindowClass } from '../../hooks/useWindowClass';

function DockedPanel({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.dockedPanel}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false}>
        {children}
      </ScrollView>
    </View>
  );
}

/** Arranges the screen's parts so that `result` stays in view while a list scrolls. */
export function ReactivityLayout({ metalList, halogenList, rankNote, result }) {
  const styles = useStyles();
  const { isLandscape, isShort } = useWindowClass();

  if (!isLandscape) {
    return (
      <>
        <ScreenScrollView>
          {rankNote}
          {metalList}
          {halogenList}
        </ScreenScrollView>
        <DockedPanel>{result}</DockedPanel>
      </>
    );
  }

  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <ScreenScrollView contentContainerStyle={styles.startContent}>
          {metalList}
          {isShort && halogenList}
        </ScreenScrollView>
      </View>
      <View style={styles.column}>
        <ScreenScrollView>
          {isShort ? result : halogenList}
          {rankNote}
        </ScreenScrollView>
        {!isShort && <DockedPanel>{result}</DockedPanel>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  startContent: { paddingRight: 0 },
  dockedPanel: {
    maxHeight: '45%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: theme.separator,
  },
}));
