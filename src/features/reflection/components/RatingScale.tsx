import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pressable, radii, sizes, spacing, Stack, Text, useTheme } from '@/design-system';
import { RATING_VALUES, type RatingValue } from '@/domain/reflection';
import { getRatingLabel } from '@/services/i18n/ratingFormatters';

interface RatingScaleProps {
  segmentTitle: string;
  rating: RatingValue | null;
  /** Receives null when the selected value is pressed again. */
  onChange: (rating: RatingValue | null) => void;
  /** Lists the values vertically, each with its label. */
  hasLabels?: boolean;
}

export function RatingScale({
  segmentTitle,
  rating,
  onChange,
  hasLabels = false,
}: RatingScaleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack
      role="radiogroup"
      aria-label={t('reflection.ratings.scale', { title: segmentTitle })}
      style={[styles.scale, !hasLabels && styles.horizontalScale]}
    >
      {RATING_VALUES.map((value) => {
        const isSelected = value === rating;
        const label = getRatingLabel(value);
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('reflection.ratings.value', { title: segmentTitle, value, label })}
            accessibilityHint={isSelected ? t('reflection.ratings.clearHint') : undefined}
            onPress={() => onChange(isSelected ? null : value)}
            style={[
              styles.option,
              hasLabels ? styles.labelledOption : styles.compactOption,
              { backgroundColor: isSelected ? colors.primary : colors.surfaceMuted },
            ]}
          >
            <Text weight="heavy" color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {value}
            </Text>
            {hasLabels && (
              <Text weight="bold" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {label}
              </Text>
            )}
          </Pressable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 6 },
  horizontalScale: { flexDirection: 'row' },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.tile,
  },
  compactOption: { flex: 1, justifyContent: 'center' },
  labelledOption: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
