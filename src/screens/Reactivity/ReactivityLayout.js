import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '../../components/Screen';
import { useWindowClass } from '../../hooks/useWindowClass';
import { ListWithDockedResult } from './ListWithDockedResult';

/** Arranges the screen's parts so that `result` stays in view while a list scrolls. */
export function ReactivityLayout({ metalList, halogenList, rankNote, result, pressedRowRef }) {
  const { isLandscape, isShort } = useWindowClass();

  if (!isLandscape) {
    return (
      <ListWithDockedResult result={result} pressedRowRef={pressedRowRef}>
        {rankNote}
        {metalList}
        {halogenList}
      </ListWithDockedResult>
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
        {isShort ? (
          <ScreenScrollView>
            {result}
            {rankNote}
          </ScreenScrollView>
        ) : (
          <ListWithDockedResult result={result}>
            {halogenList}
            {rankNote}
          </ListWithDockedResult>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  startContent: { paddingRight: 0 },
});
