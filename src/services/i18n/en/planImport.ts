export const planImport = {} as const;
