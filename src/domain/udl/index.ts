export * from './guidelines';
