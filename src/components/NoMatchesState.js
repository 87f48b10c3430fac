import { getElementBySymbol } from '../../utils/dataset/elements';
import { useTranslation } from '../hooks/useTranslation';
import { EmptyState } from './EmptyState';

/** The empty result of an element search. */
export function NoMatchesState({ actionTitle, onAction }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      elements={['No', 'Ne'].map(getElementBySymbol)}
      title={t('common.noMatches')}
      actionTitle={actionTitle}
      onAction={onAction}
    />
  );
}
