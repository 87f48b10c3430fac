import { useNavigation } from '@react-navigation/native';

import { getElementBySymbol } from '../../../utils/dataset/elements';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function EmptyReview() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        elements={['Ni', 'Ce'].map(getElementBySymbol)}
        title={t('quiz.review.emptyTitle')}
        message={t('quiz.review.emptyMessage')}
        actionTitle={t('quiz.review.emptyAction')}
        onAction={() => navigation.goBack()}
      />
    </ScreenScrollView>
  );
}
