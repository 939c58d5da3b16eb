export { CheckpointField } from './components/CheckpointField';
export { CheckpointRow } from './components/CheckpointRow';
export { GuidelinesScreen } from './screens/GuidelinesScreen';
export * from './navigation';
