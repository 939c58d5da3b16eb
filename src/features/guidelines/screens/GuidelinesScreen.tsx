import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PageTitle, Screen, ScreenScrollView, spacing, Stack } from '@/design-system';
import { useAppNavigation } from '@/state/navigation';
import { CheckpointBrowser } from '../components/CheckpointBrowser';
import { GuidelinesAttribution } from '../components/GuidelinesAttribution';

export function GuidelinesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Stack style={styles.header}>
        <PageTitle overline={t('guidelines.overline')} title={t('common.tabs.guidelines')} />
      </Stack>
      <ScreenScrollView>
        <CheckpointBrowser
          onPressCheckpoint={({ id }) =>
            navigation.navigate('CheckpointDetail', { checkpointId: id })
          }
        />
        <GuidelinesAttribution />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
