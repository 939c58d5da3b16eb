import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import {
  Button,
  ErrorNotice,
  spacing,
  Stack,
  SwitchRow,
  Text,
  useAnnouncement,
} from '@/design-system';
import { useNotificationPermission } from '@/state/useNotificationPermission';
import type { SettingsGroupProps } from './SettingsGroupProps';

/** The switch is on only if alerts can be delivered: the setting is on and the system permits it. */
export function AlertsRow({ settings, onChange }: SettingsGroupProps): ReactElement {
  const { t } = useTranslation();
  const { permission, request } = useNotificationPermission();
  const isBlocked = settings.notificationsOn && permission === 'denied';
  useAnnouncement(
    isBlocked && request.isSuccess ? t('settings.teaching.alertsBlocked') : undefined,
  );

  function enableAlerts(): void {
    request.mutate(undefined, {
      onSuccess: () => onChange({ notificationsOn: true, hasOfferedNotifications: true }),
    });
  }

  return (
    <View>
      <SwitchRow
        icon={Smartphone}
        title={t('settings.teaching.alerts')}
        description={t('settings.teaching.alertsDescription')}
        isOn={settings.notificationsOn && permission === 'granted'}
        onChange={(isOn) => (isOn ? enableAlerts() : onChange({ notificationsOn: false }))}
      />
      {request.isError && (
        <View style={styles.notice}>
          <ErrorNotice message={t('settings.teaching.permissionFailed')} onRetry={enableAlerts} />
        </View>
      )}
      {isBlocked && (
        <Stack gap="sm" style={styles.notice}>
          <Text variant="caption" weight="bold">
            {t('settings.teaching.alertsBlocked')}
          </Text>
          <Button
            label={t('settings.teaching.openDeviceSettings')}
            variant="secondary"
            isCompact
            onPress={() => void Linking.openSettings()}
          />
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});
