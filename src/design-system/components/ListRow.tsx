import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Pressable, Row, Stack, Text } from '../primitives';
import { useTheme } from '../theme';
import { sizes, spacing } from '../tokens';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Makes the row a button, with a chevron unless `trailing` is set. */
  onPress?: () => void;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  isDestructive = false,
  onPress,
  trailing,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const tileColor = isDestructive ? colors.dangerContainer : colors.primaryContainer;
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: tileColor }]}>
          <Icon icon={icon} size={18} color={isDestructive ? 'dangerText' : 'primary'} />
        </View>
      )}
      <Stack grow>
        <Text weight="bold" color={isDestructive ? 'dangerText' : 'textPrimary'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </Stack>
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />)}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Pressable aria-label={title} accessibilityHint={description} onPress={onPress}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingVertical: spacing.md - 2 },
  iconTile: { padding: spacing.sm, borderRadius: spacing.md },
});
