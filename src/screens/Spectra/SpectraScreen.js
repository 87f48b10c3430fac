import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { ElementPicker } from '../../components/ElementPicker';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTranslation } from '../../hooks/useTranslation';
import { LineList } from './LineList';
import { SpectraCard } from './SpectraCard';
import { SpectraToolbar } from './SpectraToolbar';
import { useSpectraSelection } from './useSpectraSelection';

const HYDROGEN_Z = 1;

export function SpectraScreen({ route }) {
  const { t, language } = useTranslation();
  const { atomicNumbers, selection, selectLine, selectElement, setElementAt, removeSecondElement } =
    useSpectraSelection(route.params?.z ?? HYDROGEN_Z);
  const [mode, setMode] = useState('emission');
  // The index in atomicNumbers that the open picker sets, or null while it is closed.
  const [pickerIndex, setPickerIndex] = useState(null);

  function handlePick(z) {
    setElementAt(pickerIndex, z);
    setPickerIndex(null);
  }

  const header = (
    <View style={styles.header}>
      <SpectraToolbar
        atomicNumbers={atomicNumbers}
        mode={mode}
        onModeChange={setMode}
        onOpenPicker={setPickerIndex}
        onRemoveSecondElement={removeSecondElement}
      />
      <SpectraCard
        atomicNumbers={atomicNumbers}
        isAbsorption={mode === 'absorption'}
        selection={selection}
        onSelectLine={selectLine}
      />
      {atomicNumbers.length > 1 && (
        <SegmentedControl
          label={t('spectra.listedElement')}
          options={atomicNumbers.map((z) => ({ value: z, label: getElement(z).names[language] }))}
          value={selection.z}
          onChange={selectElement}
        />
      )}
    </View>
  );

  const noDataState = (
    <EmptyState
      elements={[getElement(selection.z)]}
      title={t('spectra.noDataMessage')}
      actionTitle={t('common.chooseElement')}
      onAction={() => setPickerIndex(atomicNumbers.indexOf(selection.z))}
    />
  );

  return (
    <Screen title={t('tools.spectra.title')} isScrolling={false}>
      <LineList
        selection={selection}
        onSelectLine={selectLine}
        ListHeaderComponent={header}
        ListEmptyComponent={noDataState}
      />
      {pickerIndex !== null && (
        <ElementPicker
          excludedAtomicNumbers={atomicNumbers.filter((_z, index) => index !== pickerIndex)}
          onSelect={handlePick}
          onDismiss={() => setPickerIndex(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
