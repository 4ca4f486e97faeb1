export * from './layout';
export * from './palettes';
export * from './theme';
export * from './themedStyles';
export * from './tokens';
export * from './typography';
