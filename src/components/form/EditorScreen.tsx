import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormStateSubscribe } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Screen, ScreenFooter, ScreenScrollView, TopBar } from '@/design-system';
import { useAppNavigation } from '@/state/navigation';
import { DiscardGuard } from './DiscardGuard';
import type { Editor } from './useEditor';

interface EditorScreenProps<Input extends FieldValues, Output> {
  editor: Editor<Input, Output>;
  title: string;
  headerAction?: ReactNode;
  /** The main buttons. */
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a form on a `presentation: 'modal'` route, with its save error and discard prompt. */
export function EditorScreen<Input extends FieldValues, Output>({
  editor,
  title,
  headerAction,
  footer,
  children,
}: EditorScreenProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen isModal>
      <TopBar exitKind="close" title={title} onExit={() => navigation.goBack()}>
        {headerAction}
      </TopBar>
      <ScreenScrollView>{children}</ScreenScrollView>
      <ScreenFooter>
        {editor.hasSaveFailed && <ErrorNotice message={t('common.errors.saveFailed')} />}
        {footer}
      </ScreenFooter>
      <FormStateSubscribe
        control={editor.form.control}
        render={({ isDirty }) => (
          <DiscardGuard hasUnsavedChanges={isDirty} canClose={editor.isClosing} />
        )}
      />
    </Screen>
  );
}
