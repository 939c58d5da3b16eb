import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** `title` and `message` default to the text for a failed read. */
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={title ?? t('common.errors.readFailedTitle')}
      message={message ?? t('common.errors.readFailedMessage')}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
