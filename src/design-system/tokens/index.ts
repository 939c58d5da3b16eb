export * from './colors';
export * from './dimensions';
export * from './fontAssets';
export * from './motion';
export * from './typography';
