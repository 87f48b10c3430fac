import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { ElementRow } from '../../components/ElementRow';
import { IconButton } from '../../components/IconButton';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { useOpenElement } from '../../hooks/useOpenElement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useActions } from '../../store/useAppStore';

/** A favourite that a swipe or its button removes, with Undo. */
export const FavouriteRow = memo(function FavouriteRow({ favourite }) {
  const { t, language } = useTranslation();
  const { textSecondary } = useTheme();
  const { removeFavourite, restoreFavourite, showToast } = useActions();
  const openElement = useOpenElement();
  const element = getElement(favourite.z);
  const name = element.names[language];

  function removeWithUndo({ shouldFocusAction }) {
    removeFavourite(favourite.z);
    showToast({
      messageKey: 'favourites.removed',
      params: { name },
      actionKey: 'common.undo',
      onAction: () => restoreFavourite(favourite),
      shouldFocusAction,
    });
  }

  return (
    <SwipeToDelete
      testID={`favourite-${favourite.z}`}
      onDelete={() => removeWithUndo({ shouldFocusAction: false })}
    >
      <ElementRow element={element} onSelect={openElement} style={styles.element} />
      <IconButton
        icon="trash-outline"
        size={20}
        color={textSecondary}
        label={t('favourites.remove', { name })}
        // The button unmounts with its row, so its focus moves to Undo.
        onPress={() => removeWithUndo({ shouldFocusAction: true })}
        style={styles.removeButton}
      />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  element: { flex: 1, paddingRight: SPACING.xs },
  removeButton: { marginRight: SPACING.xs },
});
