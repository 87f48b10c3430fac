import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function NuclideChartScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tools.nuclideChart.title')} />;
}
