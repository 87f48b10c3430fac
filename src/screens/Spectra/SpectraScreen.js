import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function SpectraScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tools.spectra.title')} />;
}
