import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function QuizRunScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tools.quizSetup.title')} />;
}
