import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN = 700;

export const useIsShortScreen = () =>
  useWindowDimensions().height < SHORT_SCREEN;
