import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function ElementDetailScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.table')} />;
}
