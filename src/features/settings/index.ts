export { SettingsScreen } from './screens/SettingsScreen';
export * from './navigation';
