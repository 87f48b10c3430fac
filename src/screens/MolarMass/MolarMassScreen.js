import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function MolarMassScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tools.molarMass.title')} />;
}
