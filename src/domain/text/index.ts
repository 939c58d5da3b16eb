export * from './normalizeText';
export * from './truncateText';
