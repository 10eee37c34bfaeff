import { useWindowDimensions } from 'react-native';
import { useWatchServices } from '../../../../src/services/ServicesContext';

const COMPACT_HEIGHT_LIMIT = 210;

export interface ScreenShape {
  width: number;
  height: number;
  isRound: boolean;
  /** True on small screens, such as a 192 dp circle. */
  isCompact: boolean;
}

export function useScreenShape(): ScreenShape {
  const { width, height } = useWindowDimensions();
  const { isScreenRound } = useWatchServices();
  return {
    width,
    height,
    isRound: isScreenRound,
    isCompact: height < COMPACT_HEIGHT_LIMIT,
  };
}
