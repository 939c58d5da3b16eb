import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/design-system';

interface NoResultsStateProps {
  onShowAll: () => void;
}

export function NoResultsState({ onShowAll }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('lessons.list.noResultsTitle')}
      message={t('lessons.list.noResultsMessage')}
    >
      <Button label={t('lessons.list.showAll')} variant="secondary" onPress={onShowAll} />
    </EmptyState>
  );
}
