export { CheckpointField } from './components/CheckpointField';
export { GuidelinesScreen } from './screens/GuidelinesScreen';
export * from './navigation';
