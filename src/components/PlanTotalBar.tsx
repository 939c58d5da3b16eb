import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, Badge, radii, Row, Stack, Text, useTheme } from '@/design-system';
import { formatMinutes } from '@/services/i18n/formatters';

interface PlanTotalBarProps {
  totalMinutes: number;
  targetMinutes: number;
}

/** Planned minutes against the target. Over the target, the bar is amber and marks the target. */
export function PlanTotalBar({
  totalMinutes: total,
  targetMinutes: target,
}: PlanTotalBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOverTarget = total > target;
  const fillColor = isOverTarget ? colors.warning : colors.primary;
  const scaleMinutes = Math.max(total, target);
  const label = isOverTarget
    ? t('planning.total.overLabel', { total, target, over: total - target })
    : t('planning.total.label', { total, target });
  return (
    <Stack accessible role="group" aria-label={label} gap="sm">
      <Row gap="sm" justify="space-between">
        <Row gap="xs" align="baseline" wrap grow>
          <Text variant="heading">{formatMinutes(total)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('planning.total.target', { target })}
          </Text>
        </Row>
        {isOverTarget && (
          <Badge tone="warning" label={t('common.minutesOver', { count: total - target })} />
        )}
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        <LinearGradient
          colors={[applyOpacity(fillColor, 0.6), fillColor]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[styles.bar, { width: `${(total / scaleMinutes) * 100}%` }]}
        />
        {isOverTarget && (
          <View
            style={[
              styles.targetMarker,
              { left: `${(target / scaleMinutes) * 100}%`, backgroundColor: colors.textPrimary },
            ]}
          />
        )}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, borderRadius: radii.round },
  targetMarker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 3,
    marginLeft: -2,
    borderRadius: radii.round,
  },
});
