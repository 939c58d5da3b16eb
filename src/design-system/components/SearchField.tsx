import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives';
import { useTheme } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { borderColor: colors.border }]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} color="textSecondary" />
      </View>
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          variant="plain"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { minHeight: 46, paddingHorizontal: sizes.touchTarget, borderRadius: radii.round },
  searchIcon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xs },
});
