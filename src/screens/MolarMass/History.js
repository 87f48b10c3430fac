import { memo, startTransition, useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Section } from '../../components/Section';
import { useTranslation } from '../../hooks/useTranslation';
import { useActions, useAppStore } from '../../store/useAppStore';
import { HistoryRow } from './HistoryRow';

const FIRST_RENDER_ROW_COUNT = 3;
const BATCH_ROW_COUNT = 10;

/** The saved calculations, newest first. A row calls `onOpen(formula)`. */
export const History = memo(function History({ onOpen }) {
  const { t } = useTranslation();
  const history = useAppStore((state) => state.history);
  const { clearHistory } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const [rowCount, setRowCount] = useState(FIRST_RENDER_ROW_COUNT);
  const hasPendingRows = rowCount < history.length;

  // A row's swipe gesture is slow to mount, so most rows follow in batches after the first render.
  useEffect(() => {
    if (hasPendingRows) startTransition(() => setRowCount(rowCount + BATCH_ROW_COUNT));
  }, [hasPendingRows, rowCount]);

  function handleConfirm() {
    setIsConfirming(false);
    clearHistory();
  }

  return (
    <Section
      title={t('molarMass.history')}
      action={
        <Button
          variant="plain"
          title={t('molarMass.clearHistory')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ListCard>
        {history.slice(0, rowCount).map((entry) => (
          <HistoryRow key={entry.id} entry={entry} onOpen={onOpen} />
        ))}
      </ListCard>
      {isConfirming && (
        <ConfirmDialog
          title={t('molarMass.clearTitle')}
          message={t('molarMass.clearMessage', { count: history.length })}
          confirmTitle={t('molarMass.clearConfirm')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
});
