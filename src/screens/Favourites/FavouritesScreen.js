import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function FavouritesScreen() {
  const { t } = useTranslation();
  return <Screen isTab title={t('tabs.favourites')} />;
}
