export const durationsMs = { fast: 150, standard: 250 } as const;
