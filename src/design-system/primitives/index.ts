export * from './Icon';
export * from './Pressable';
export * from './Stack';
export * from './Text';
