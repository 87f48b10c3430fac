import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function AboutScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.settings')} />;
}
