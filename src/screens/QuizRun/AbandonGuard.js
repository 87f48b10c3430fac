import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useTranslation } from '../../hooks/useTranslation';

/**
 * Asks before the screen is left while `isEnabled`. This covers the header button, Android back and
 * the iOS back swipe, which the native stack cancels and then reports as a pop action.
 */
export function AbandonGuard({ isEnabled }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function handleConfirm() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={t('quiz.abandon.title')}
      message={t('quiz.abandon.message')}
      confirmTitle={t('quiz.abandon.confirm')}
      cancelTitle={t('quiz.abandon.cancel')}
      onConfirm={handleConfirm}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
