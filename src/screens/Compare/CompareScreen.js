import { useEffect, useRef, useState } from 'react';

import { MIN_COMPARED_COUNT } from '../../../constants/compare';
import { getElement } from '../../../utils/dataset/elements';
import { Columns } from '../../components/Columns';
import { ElementPicker } from '../../components/ElementPicker';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { Comparison } from './Comparison';
import { ElementSlots } from './ElementSlots';
import { EmptyComparison } from './EmptyComparison';
import { NeighborSuggestions } from './NeighborSuggestions';
import { StackedSpectra } from './StackedSpectra';

export function CompareScreen({ route }) {
  const { t, language } = useTranslation();
  const initialZ = route.params?.z;
  const [atomicNumbers, setAtomicNumbers] = useState(initialZ ? [initialZ] : []);
  // The slot that the picker fills, or null while the picker is closed.
  const [pickerIndex, setPickerIndex] = useState(null);
  const scrollRef = useRef(null);
  const elements = atomicNumbers.map(getElement);
  const names = elements.map((element) => element.names[language]).join(', ');
  useAnnouncement(names && t('compare.selection', { names }));

  // An example or a suggestion is chosen further down than the slots that it fills.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [atomicNumbers]);

  function setSlot(slotIndex, z) {
    setAtomicNumbers([
      ...atomicNumbers.slice(0, slotIndex),
      z,
      ...atomicNumbers.slice(slotIndex + 1),
    ]);
    setPickerIndex(null);
  }

  function removeElement(removedZ) {
    setAtomicNumbers(atomicNumbers.filter((z) => z !== removedZ));
  }

  return (
    <Screen scrollRef={scrollRef} title={t('tools.compare.title')}>
      {elements.length === 0 ? (
        <EmptyComparison onChoose={() => setPickerIndex(0)} onSelectExample={setAtomicNumbers} />
      ) : (
        <ElementSlots elements={elements} onChoose={setPickerIndex} onRemove={removeElement} />
      )}
      {elements.length === 1 && (
        <Columns
          start={<NeighborSuggestions element={elements[0]} onSelect={(z) => setSlot(1, z)} />}
          end={<StackedSpectra elements={elements} />}
        />
      )}
      {elements.length >= MIN_COMPARED_COUNT && <Comparison atomicNumbers={atomicNumbers} />}
      {pickerIndex !== null && (
        <ElementPicker
          excludedAtomicNumbers={atomicNumbers}
          onSelect={(z) => setSlot(pickerIndex, z)}
          onDismiss={() => setPickerIndex(null)}
        />
      )}
    </Screen>
  );
}
