export { ModelStatusRow } from './components/ModelStatusRow';
export * from './navigation';
