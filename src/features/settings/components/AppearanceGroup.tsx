import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup, SegmentedControl, spacing } from '@/design-system';
import { COLOR_SCHEME_PREFERENCES } from '@/domain/settings';
import type { SettingsGroupProps } from './SettingsGroupProps';

export function AppearanceGroup({ settings, onChange }: SettingsGroupProps): ReactElement {
  const { t } = useTranslation();
  const title = t('settings.appearance.groupTitle');
  return (
    <ListGroup title={title}>
      <View style={styles.row}>
        <SegmentedControl
          label={title}
          optionRole="radio"
          options={COLOR_SCHEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.appearance.schemes.${value}`),
          }))}
          value={settings.colorScheme}
          onChange={(colorScheme) => onChange({ colorScheme })}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
