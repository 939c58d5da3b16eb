import { useEffect, useEffectEvent, useState } from 'react';
import { type Path, type UseFormReturn, useWatch } from 'react-hook-form';
import { AppState } from 'react-native';

export type TextValues = Record<string, string>;
type AutosaveStatus = 'idle' | 'saving' | 'saved' | 'invalid' | 'failed';

export interface AutosaveOptions<Values extends TextValues> {
  form: UseFormReturn<Values>;
  /** Receives the changed fields that are valid: an invalid field does not block the others. */
  write: (changes: Partial<Values>) => Promise<unknown>;
}

interface Autosave {
  /** The outcome of the latest save. */
  status: AutosaveStatus;
  hasUnsavedChanges: boolean;
  /** Resolves to the outcome, and never rejects. */
  saveNow: () => Promise<AutosaveStatus>;
}

const DEBOUNCE_MS = 600;

function getChangedEntries(values: TextValues, savedValues: TextValues): [string, string][] {
  return Object.entries(values).filter(([name, text]) => text !== savedValues[name]);
}

/**
 * Saves a form's text after a pause in typing, and at once when the app leaves the foreground. The
 * caller re-renders at each keystroke, so call it from a small component.
 */
export function useAutosave<Values extends TextValues>({
  form,
  write,
}: AutosaveOptions<Values>): Autosave {
  const values = useWatch({ control: form.control }) as Values;
  const [savedValues, setSavedValues] = useState(() => ({ ...values }));
  const [status, setStatus] = useState<AutosaveStatus>('idle');
  // A pending write makes `savedValues` stale, so every field counts as changed until it settles.
  const knownValues = status === 'saving' ? {} : savedValues;
  const hasUnsavedChanges = getChangedEntries(values, knownValues).length > 0;

  async function saveValidValues(): Promise<AutosaveStatus> {
    const changedEntries = getChangedEntries(form.getValues(), knownValues);
    const isValid = await form.trigger();
    const validEntries = changedEntries.filter(
      ([name]) => !form.getFieldState(name as Path<Values>).invalid,
    );
    if (validEntries.length > 0) {
      const changes = Object.fromEntries(validEntries) as Partial<Values>;
      await write(changes);
      setSavedValues((previousValues) => ({ ...previousValues, ...changes }));
    }
    return isValid ? 'saved' : 'invalid';
  }

  async function saveNow(): Promise<AutosaveStatus> {
    setStatus('saving');
    const outcome = await saveValidValues().catch(() => 'failed' as const);
    setStatus(outcome);
    return outcome;
  }

  // After an error, text that is changed back to its saved value must also clear the error.
  const saveIfNeeded = useEffectEvent(() => {
    if (hasUnsavedChanges || status === 'invalid' || status === 'failed') void saveNow();
  });

  useEffect(() => {
    const timeoutId = setTimeout(() => saveIfNeeded(), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [values, hasUnsavedChanges]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveIfNeeded());
    return () => subscription.remove();
  }, []);

  return { status, hasUnsavedChanges, saveNow };
}
