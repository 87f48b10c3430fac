import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function SolubilityScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tools.solubility.title')} />;
}
