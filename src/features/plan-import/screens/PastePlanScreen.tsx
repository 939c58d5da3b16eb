import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { EditorScreen, FormTextField, useEditor } from '@/components/form';
import { Button } from '@/design-system';
import { type RouteProps, useAppNavigation } from '@/state/navigation';
import { NotationExamples } from '../components/NotationExamples';
import { pasteFormSchema } from '../pasteFormSchema';

/** A long plan scrolls inside the field, so that its error message stays above the keyboard. */
const FIELD_HEIGHT_FRACTION = 0.28;

export function PastePlanScreen({ route }: RouteProps<'PastePlan'>): ReactElement {
  const { lessonId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { height: windowHeight } = useWindowDimensions();
  const editor = useEditor({ schema: pasteFormSchema, defaultValues: { text: '' } });

  const handleFind = editor.form.handleSubmit((plan) => {
    Keyboard.dismiss();
    navigation.navigate('PastePreview', { lessonId, plan });
  });

  return (
    <EditorScreen
      editor={editor}
      title={t('planImport.title')}
      footer={<Button label={t('planImport.findSegments')} onPress={() => void handleFind()} />}
    >
      <FormTextField
        control={editor.form.control}
        name="text"
        label={t('planImport.textLabel')}
        hint={t('planImport.textHint')}
        hintIcon={Lock}
        placeholder={t('planImport.textPlaceholder')}
        multiline
        autoCorrect={false}
        style={{ height: windowHeight * FIELD_HEIGHT_FRACTION }}
      />
      <NotationExamples />
    </EditorScreen>
  );
}
