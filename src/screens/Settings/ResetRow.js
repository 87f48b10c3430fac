import { useState } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useTranslation } from '../../hooks/useTranslation';
import { useActions } from '../../store/useAppStore';

/** "Reset my data", behind a confirmation. */
export function ResetRow() {
  const { t } = useTranslation();
  const { resetUserData, showToast, hideActionToast } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    setIsConfirming(false);
    // A pending Undo would restore a record after the reset.
    hideActionToast();
    const isSaved = await resetUserData();
    if (isSaved) showToast({ messageKey: 'settings.reset.done' });
  }

  return (
    <>
      <ActionRow
        isDestructive
        icon="trash-outline"
        title={t('settings.reset.title')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.reset.question')}
          message={t('settings.reset.warning')}
          confirmTitle={t('settings.reset.confirm')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
