export {
  avatarColors,
  confettiColors,
  type ColorName,
  type Colors,
} from './colors';
export * from './gradients';
export * from './makeStyles';
export * from './scales';
export * from './ThemeProvider';
export * from './themes';
