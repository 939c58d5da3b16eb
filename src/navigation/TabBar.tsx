import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Compass from 'lucide-react-native/icons/compass';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Pressable, radii, Row, sizes, spacing, Text, useTheme } from '@/design-system';
import { RunBanner } from '@/features/teaching';

const TAB_ICONS = { lessons: NotebookPen, guidelines: Compass, settings: Settings };

export type TabName = keyof typeof TAB_ICONS;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.background }}>
      <RunBanner />
      <Row
        role="tablist"
        justify="center"
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            paddingBottom: Math.max(insets.bottom, spacing.sm),
          },
        ]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => {
                // `useScrollToTop` listens for this event.
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              style={styles.tab}
            >
              <View
                style={[styles.pill, isSelected && { backgroundColor: colors.primaryContainer }]}
                collapsable={false}
              >
                <Icon icon={TAB_ICONS[name]} size={22} color={color} />
              </View>
              <Text variant="badge" weight="heavy" color={color} maxFontSizeMultiplier={1.3}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: {
    flex: 1,
    maxWidth: sizes.maxContentWidth / 3,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
  },
  pill: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});
