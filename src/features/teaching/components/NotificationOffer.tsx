import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, Row, spacing, Stack, Text } from '@/design-system';
import { useNotificationPermission } from '@/state/useNotificationPermission';
import { useSettings, useSettingsMutation } from '@/state/useSettings';
import { MAX_LABEL_FONT_SCALE } from '../liveLayout';

/** Offers locked-phone alerts until the teacher answers once. It blocks nothing. */
export function NotificationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { notificationsOn, hasOfferedNotifications } = useSettings();
  const { permission, request } = useNotificationPermission();
  const settingsUpdate = useSettingsMutation();
  // The offer closes on an answer even if the write fails.
  const isAnswered = hasOfferedNotifications || !settingsUpdate.isIdle;
  if (isAnswered || !notificationsOn || permission !== 'undetermined') return null;

  function closeOffer(): void {
    settingsUpdate.mutate({ hasOfferedNotifications: true });
  }

  return (
    <Card background="primaryContainer" style={styles.card}>
      <Row gap="xs">
        <Stack grow>
          <Text variant="caption" weight="bold" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {t('teaching.notifications.offer')}
          </Text>
        </Stack>
        <Button
          label={t('teaching.notifications.accept')}
          isCompact
          onPress={() => {
            closeOffer();
            request.mutate();
          }}
        />
        <IconButton
          icon={X}
          label={t('teaching.notifications.decline')}
          variant="plain"
          onPress={closeOffer}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.sm, paddingRight: spacing.xs },
});
