import { useWindowDimensions } from 'react-native';

/** The phone's text is so large that rows must stack or shed their icons. */
export const useLargeText = (): boolean =>
  useWindowDimensions().fontScale > 1.3;
