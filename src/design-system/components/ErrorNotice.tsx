import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, Pressable, Row, Text } from '../primitives';
import { useTheme } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';

interface ErrorNoticeProps {
  message: string;
  /** Leave it out where the button that failed is still in view. */
  onRetry?: () => void;
}

/** Try again wraps below the message when it would leave less than this, at 100% text. */
const MIN_MESSAGE_WIDTH = 100;

/** An inline message about a failed action. */
export function ErrorNotice({ message, onRetry }: ErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(message);
  return (
    <Row
      wrap
      justify="flex-end"
      style={[styles.notice, { backgroundColor: colors.dangerContainer }]}
    >
      <Icon icon={CircleAlert} color="dangerText" />
      <Text
        role="alert"
        variant="caption"
        weight="bold"
        color="dangerText"
        style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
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
  notice: { columnGap: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radii.input },
  message: { flexGrow: 1, paddingVertical: spacing.md },
  retryButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  retryLabel: { textDecorationLine: 'underline' },
});
