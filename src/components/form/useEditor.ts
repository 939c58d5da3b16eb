import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAppNavigation } from '@/state/navigation';
import { useOneTimeAction } from '@/state/useOneTimeAction';
import { useValidatedForm, type ValidatedFormOptions } from './useValidatedForm';

export interface Editor<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Validates, runs `write` once, then calls `onSaved`, which defaults to closing the screen. */
  save: <Result>(
    write: (values: Output) => Promise<Result>,
    onSaved?: (result: Result) => void,
  ) => void;
  hasSaveFailed: boolean;
  /** Closes the screen without the discard prompt, such as after deleting its record. */
  close: () => void;
  isClosing: () => boolean;
}

/** The state of a form screen. Pass the result to `EditorScreen`. */
export function useEditor<Input extends FieldValues, Output>(
  options: ValidatedFormOptions<Input, Output>,
): Editor<Input, Output> {
  const navigation = useAppNavigation();
  const form = useValidatedForm(options);
  const saveAction = useOneTimeAction();
  const isCloseRequestedRef = useRef(false);

  function close(): void {
    isCloseRequestedRef.current = true;
    // If the screen was closed during the write, this would close the screen below it.
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    form,
    save: (write, onSaved = close) => {
      void form.handleSubmit((values) => saveAction.run(() => write(values), onSaved))();
    },
    hasSaveFailed: saveAction.hasFailed,
    close,
    isClosing: () => isCloseRequestedRef.current || saveAction.hasSucceeded(),
  };
}
