import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function BalancerScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tools.balancer.title')} />;
}
