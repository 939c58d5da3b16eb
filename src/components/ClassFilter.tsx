import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, spacing } from '@/design-system';
import type { LessonName } from '@/services/database/queries/listLessonNames';

interface ClassFilterProps {
  classes: readonly LessonName[];
  /** Null for every class. */
  classKey: string | null;
  onChange: (classKey: string | null) => void;
}

/** A full-width row of class chips. It renders nothing when there is no choice to make. */
export function ClassFilter({
  classes,
  classKey,
  onChange,
}: ClassFilterProps): ReactElement | null {
  const { t } = useTranslation();
  if (classes.length < 2 && classKey === null) return null;
  const options = [{ key: null, name: t('common.allClasses') }, ...classes];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('common.classFilter')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(({ key, name }) => (
        <Chip
          key={key ?? ''}
          label={name}
          isSelected={key === classKey}
          onPress={() => onChange(key)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
