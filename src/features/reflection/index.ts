export { QuickCheckList } from './components/QuickCheckList';
export { ReflectSection } from './components/ReflectSection';
export * from './navigation';
