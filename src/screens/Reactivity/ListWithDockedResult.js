import { ScrollView, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { ScreenScrollView } from '../../components/Screen';
import { useScrollReveal } from '../../hooks/useScrollReveal';
import { createThemedStyles } from '../../hooks/useTheme';

/**
 * Scrolling `children` above a docked `result`. When the result grows over the row in the
 * optional `pressedRowRef`, the list scrolls to keep that row in view.
 */
export function ListWithDockedResult({ result, pressedRowRef, children }) {
  const styles = useStyles();
  const { scrollProps, revealOffset } = useScrollReveal({ onViewportShrink: revealPressedRow });

  function revealPressedRow() {
    const contentNode = scrollProps.ref.current.getInnerViewRef();
    pressedRowRef?.current?.measureLayout(contentNode, (_x, y, _width, height) =>
      revealOffset(y + height),
    );
  }

  return (
    <>
      <ScreenScrollView {...scrollProps}>{children}</ScreenScrollView>
      <View style={styles.dockedPanel}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false}>
          {result}
        </ScrollView>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  dockedPanel: {
    maxHeight: '45%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: theme.separator,
  },
}));
