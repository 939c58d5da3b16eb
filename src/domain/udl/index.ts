export * from './guidelines';
export * from './searchGuidelines';
