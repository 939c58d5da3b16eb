export { BackupGroup } from './components/BackupGroup';
