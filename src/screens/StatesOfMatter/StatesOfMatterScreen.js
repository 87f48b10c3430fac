import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function StatesOfMatterScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tools.statesOfMatter.title')} />;
}
