import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function TimelineScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tools.timeline.title')} />;
}
