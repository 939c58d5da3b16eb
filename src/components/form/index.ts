export * from './DiscardDialog';
export * from './DiscardGuard';
export * from './EditorScreen';
export * from './FormMinutesField';
export * from './FormTextField';
export * from './getValidationMessage';
export * from './useEditor';
export * from './useValidatedForm';
