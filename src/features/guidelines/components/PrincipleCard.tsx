import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PRINCIPLE_COLORS } from '@/components/principleColors';
import { Card, Icon, radii, Row, spacing, Stack, Text, useTheme } from '@/design-system';
import type { Principle, PrincipleId } from '@/domain/udl';

interface PrincipleCardProps {
  principle: Principle;
  children: ReactNode;
}

const PRINCIPLE_ICONS: Record<PrincipleId, LucideIcon> = {
  engagement: Heart,
  representation: Eye,
  action_expression: Hand,
};

/** A card under a header in the principle's colour. */
export function PrincipleCard({ principle, children }: PrincipleCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = colors[PRINCIPLE_COLORS[principle.id]];
  return (
    <Card style={styles.card}>
      <Row gap="md" style={[styles.header, { backgroundColor }]}>
        <Icon icon={PRINCIPLE_ICONS[principle.id]} size={24} color="onPrimary" />
        <Stack grow>
          <Text variant="item" role="heading" color="onPrimary">
            {principle.title}
          </Text>
          <Text variant="caption" color="onPrimary">
            {t(`guidelines.principles.${principle.id}`)}
          </Text>
        </Stack>
      </Row>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
