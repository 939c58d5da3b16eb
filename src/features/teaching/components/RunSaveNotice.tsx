import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/design-system';
import { useServices } from '@/services/ServicesContext';
import { useRunStore } from '@/state/runStore';
import { saveActiveRun } from '../saveActiveRun';

export function RunSaveNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { database } = useServices();
  const hasSaveFailed = useRunStore((store) => store.hasSaveFailed);
  if (!hasSaveFailed) return null;
  return (
    <ErrorNotice
      message={t('teaching.runSaveFailed')}
      onRetry={() => void saveActiveRun(database)}
    />
  );
}
