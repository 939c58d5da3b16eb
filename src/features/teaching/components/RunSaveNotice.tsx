import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorNotice, spacing } from '@/design-system';
import { useServices } from '@/services/ServicesContext';
import { useRunStore } from '@/state/runStore';
import { saveActiveRun } from '../saveActiveRun';

export function RunSaveNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { database } = useServices();
  const hasSaveFailed = useRunStore((store) => store.hasSaveFailed);
  if (!hasSaveFailed) return null;
  return (
    <View style={styles.notice}>
      <ErrorNotice
        message={t('teaching.runSaveFailed')}
        onRetry={() => void saveActiveRun(database)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
