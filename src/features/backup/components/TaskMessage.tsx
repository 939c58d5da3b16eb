import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ColorRole,
  EmptyState,
  Icon,
  radii,
  spacing,
  useAnnouncement,
  useTheme,
} from '@/design-system';

const TONES = {
  success: { background: 'successContainer', foreground: 'successText' },
  danger: { background: 'dangerContainer', foreground: 'dangerText' },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

interface TaskMessageProps {
  icon: LucideIcon;
  tone: keyof typeof TONES;
  title: string;
  message: string;
}

/** The outcome of a backup or restore. The screen reader speaks it when it appears. */
export function TaskMessage({ icon, tone, title, message }: TaskMessageProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      title={title}
      message={message}
      illustration={
        <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
          <Icon icon={icon} size={30} color={foreground} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  iconCircle: { padding: spacing.gutter, borderRadius: radii.round },
});
