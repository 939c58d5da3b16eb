import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Pressable, Row, Text } from '../primitives';
import { useTheme } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';

interface ErrorNoticeProps {
  message: string;
  /** Leave it out where the button that failed is still in view. */
  onRetry?: () => void;
}

/** An inline message about a failed action. */
export function ErrorNotice({ message, onRetry }: ErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <Row gap="sm" style={[styles.notice, { backgroundColor: colors.dangerContainer }]}>
      <Icon icon={CircleAlert} color="dangerText" />
      <Text role="alert" variant="caption" weight="bold" color="dangerText" style={styles.message}>
        {message}
      </Text>
      {onRetry && (
        <Pressable onPress={onRetry} style={styles.retryButton}>
          <Text variant="label" color="dangerText" style={styles.retryLabel}>
            {t('common.tryAgain')}
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.input },
  message: { flex: 1, paddingVertical: spacing.md },
  retryButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  retryLabel: { textDecorationLine: 'underline' },
});
