import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function ReactivityScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tools.reactivity.title')} />;
}
