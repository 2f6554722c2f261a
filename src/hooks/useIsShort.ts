import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 480;

/** A phone on its side, where every row of height counts. */
export const useIsShort = () => useWindowDimensions().height < SHORT_HEIGHT;
