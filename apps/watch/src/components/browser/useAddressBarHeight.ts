import { useScreenShape } from '../../hooks/useScreenShape';

const ROUND_HEIGHT = 36;
const RECTANGULAR_HEIGHT = 26;

/** A round screen's bar is taller, because its top is too narrow for text. */
export function useAddressBarHeight(): number {
  return useScreenShape().isRound ? ROUND_HEIGHT : RECTANGULAR_HEIGHT;
}
