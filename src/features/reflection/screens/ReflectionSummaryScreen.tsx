import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField, useValidatedForm } from '@/components/form';
import { Button, Hint, Screen, ScreenFooter, ScreenScrollView, TopBar } from '@/design-system';
import { reflectionSummarySchema } from '@/domain/lesson';
import { updateLesson } from '@/services/database/mutations/lessonMutations';
import { type RouteProps, useAppNavigation } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { useLessonMutation } from '@/state/useLessonMutation';
import { AutosaveNotice } from '../components/AutosaveNotice';

const SUMMARY_FIELDS = reflectionSummarySchema.keyof().options;

export function ReflectionSummaryScreen({ route }: RouteProps<'ReflectionSummary'>): ReactElement {
  const { lessonId, focusedField } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { className, strengthsSummary, actionStep } = useLessonDocument(
    lessonId,
    ({ lesson }) => lesson,
  );
  const form = useValidatedForm({
    schema: reflectionSummarySchema,
    defaultValues: { strengthsSummary, actionStep },
  });
  const update = useLessonMutation(updateLesson);
  return (
    <Screen>
      <TopBar title={t('reflection.summary.title')} onExit={() => navigation.goBack()} />
      <ScreenScrollView>
        {SUMMARY_FIELDS.map((field) => (
          <FormTextField
            key={field}
            control={form.control}
            name={field}
            label={t(`reflection.summary.${field}`)}
            placeholder={t(`reflection.summary.${field}Prompt`)}
            autoFocus={field === focusedField}
            multiline
            style={styles.input}
          />
        ))}
        {className !== '' && (
          <Hint
            text={t('reflection.summary.actionStepHint', { className })}
            icon={CornerDownRight}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <AutosaveNotice
          form={form}
          write={(changes) => update.mutateAsync({ lessonId, changes })}
        />
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 120 },
});
