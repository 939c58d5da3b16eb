import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Stack, Text } from '../primitives';
import { useTheme } from '../theme';
import { radii, spacing } from '../tokens';
import { Button, type ButtonVariant } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Overlay } from './Overlay';

export interface DialogAction {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isBusy?: boolean;
}

interface DialogProps {
  title: string;
  message: string;
  actions: readonly DialogAction[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  onCancel: () => void;
  /** Shown when an action has failed. The dialog stays open for a retry. */
  errorMessage?: string;
}

/** A question with actions, visible while it is mounted. See `Overlay` before opening a second. */
export function Dialog({
  title,
  message,
  actions,
  cancelLabel,
  onCancel,
  errorMessage,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Overlay label={title} position="center" onClose={onCancel}>
      <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Stack gap="sm">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Stack>
          {errorMessage !== undefined && <ErrorNotice message={errorMessage} />}
          <Stack gap="sm">
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="text"
              isCompact
              onPress={onCancel}
            />
          </Stack>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 400,
    marginBottom: spacing.xxxl,
    borderRadius: radii.featureCard,
  },
  content: { gap: spacing.gutter, padding: spacing.xl, paddingBottom: spacing.lg },
});
