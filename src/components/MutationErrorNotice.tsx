import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/design-system';

interface MutationErrorNoticeProps<Result, Input> {
  mutation: UseMutationResult<Result, Error, Input>;
}

/** Reports a failed one-tap write, and retries it with the same input. */
export function MutationErrorNotice<Result, Input>({
  mutation,
}: MutationErrorNoticeProps<Result, Input>): ReactElement | null {
  const { t } = useTranslation();
  if (!mutation.isError) return null;
  return (
    <ErrorNotice
      message={t('common.errors.changeFailed')}
      onRetry={() => mutation.mutate(mutation.variables)}
    />
  );
}
