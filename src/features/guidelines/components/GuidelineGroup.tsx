import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { Badge, durationsMs, Icon, Pressable, spacing, Text } from '@/design-system';
import type { Guideline } from '@/domain/udl';

interface GuidelineGroupProps {
  guideline: Guideline;
  isInitiallyExpanded: boolean;
  /** A short status beside the title, such as "2 linked". */
  badgeLabel?: string;
  /** The checkpoint rows. */
  children: ReactNode;
}

/** Reanimated skips entering animations under Reduce Motion. */
const EXPAND_ANIMATION = FadeIn.duration(durationsMs.fast);

export function GuidelineGroup({
  guideline,
  isInitiallyExpanded,
  badgeLabel,
  children,
}: GuidelineGroupProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const isMotionReduced = useReducedMotion();
  return (
    <>
      <Pressable
        aria-label={`${guideline.id} ${guideline.title}`}
        aria-expanded={isExpanded}
        accessibilityHint={badgeLabel}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="item">{guideline.id}</Text>
        <Text weight="heavy" style={styles.title}>
          {guideline.title}
        </Text>
        {badgeLabel !== undefined && !isExpanded && <Badge label={badgeLabel} tone="primary" />}
        <Animated.View
          style={{
            transform: [{ rotate: isExpanded ? '180deg' : '0deg' }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : durationsMs.fast,
          }}
        >
          <Icon icon={ChevronDown} size={18} color="textSecondary" />
        </Animated.View>
      </Pressable>
      {isExpanded && (
        <Animated.View
          entering={isInitiallyExpanded ? undefined : EXPAND_ANIMATION}
          style={styles.checkpoints}
        >
          {children}
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  checkpoints: { paddingBottom: spacing.sm },
});
