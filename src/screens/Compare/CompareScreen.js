import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function CompareScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tools.compare.title')} />;
}
