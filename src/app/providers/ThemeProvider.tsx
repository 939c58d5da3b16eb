import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, ThemeContext } from '@/design-system';
import { useSettingsQuery } from '@/state/useSettings';

interface ThemeProviderProps {
  children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps): ReactElement {
  // This mounts before the database opens, so it only observes what `StartupGate` loads.
  const preference = useSettingsQuery({ enabled: false }).data?.colorScheme ?? 'system';
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  // The system pickers and the share sheet follow the native colour scheme.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  // The native root view shows during rotation and behind modals.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
