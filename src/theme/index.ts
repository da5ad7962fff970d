export { createStyles } from './createStyles';
export { ThemeProvider, useTheme } from './ThemeProvider';
export * from './tokens';
