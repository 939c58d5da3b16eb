export * from './ThemeContext';
export * from './themes';
