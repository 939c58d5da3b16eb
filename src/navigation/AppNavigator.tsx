import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTheme } from '@/design-system';
import { RunSupervisor } from '@/features/teaching';
import { RootNavigator } from './RootNavigator';

export function AppNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <RootNavigator />
      <RunSupervisor />
    </NavigationContainer>
  );
}
