import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { TAB_ROUTES } from '../../../constants/routes';
import { SPACING } from '../../../constants/spacing';
import { getElement, getElementBySymbol } from '../../../utils/dataset/elements';
import { ElementList } from '../../components/ElementList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { useAppStore } from '../../store/useAppStore';
import { FavouriteRow } from './FavouriteRow';

const EMPTY_STATE_SYMBOLS = ['Ne', 'Au', 'C'];
// Lets the last row scroll clear of the Undo toast.
const FOOTER_HEIGHT = 64;

export function FavouritesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favourites = useAppStore((state) => state.favourites);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const hasFavourites = favourites.length > 0;
  const count = (
    <Text preset="label" color="textSecondary" style={styles.count}>
      {t('common.elementCount', { count: favourites.length })}
    </Text>
  );
  const swipeHint = (
    <Text preset="caption" color="textSecondary" style={styles.hint}>
      {t('favourites.swipeHint')}
    </Text>
  );

  return (
    <Screen isTab isScrolling={false} title={t('tabs.favourites')}>
      <ElementList
        ref={listRef}
        elements={favourites.map(({ z }) => getElement(z))}
        renderRow={(element) => (
          <FavouriteRow favourite={favourites.find(({ z }) => z === element.z)} />
        )}
        ListHeaderComponent={hasFavourites ? count : null}
        ListFooterComponent={hasFavourites ? swipeHint : null}
        ListEmptyComponent={
          <EmptyState
            elements={EMPTY_STATE_SYMBOLS.map(getElementBySymbol)}
            title={t('favourites.empty')}
            actionTitle={t('favourites.openTable')}
            onAction={() => navigation.navigate(TAB_ROUTES.table)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  hint: { minHeight: FOOTER_HEIGHT, paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
