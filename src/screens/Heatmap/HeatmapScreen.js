import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function HeatmapScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tools.heatmap.title')} />;
}
