import { FlatList, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/spacing';
import { useWindowClass } from '../hooks/useWindowClass';
import { ListCardRow } from './Card';
import { ElementRow } from './ElementRow';

const getElementKey = (element) => String(element.z);

/**
 * A virtualised list of elements, in two columns in a wide window. Rows call `onSelect(z)`, unless
 * `renderRow(element)` replaces them. Other props go to the FlatList.
 */
export function ElementList({ elements, onSelect, renderRow, isSingleColumn = false, ...props }) {
  const { isWide } = useWindowClass();
  const columnCount = isWide && !isSingleColumn ? 2 : 1;

  function renderItem({ item: element, index }) {
    return (
      <View style={columnCount > 1 && styles.halfWidthCell}>
        <ListCardRow isFirst={index < columnCount} isLast={index >= elements.length - columnCount}>
          {renderRow ? renderRow(element) : <ElementRow element={element} onSelect={onSelect} />}
        </ListCardRow>
      </View>
    );
  }

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.columns : undefined}
      data={elements}
      keyExtractor={getElementKey}
      renderItem={renderItem}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  columns: { marginHorizontal: -SPACING.sm },
  halfWidthCell: { width: '50%', paddingHorizontal: SPACING.sm },
});
