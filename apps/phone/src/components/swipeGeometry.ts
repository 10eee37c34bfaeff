/** The distance in dp after which a touch is a swipe or a scroll. */
export const SWIPE_SLOP = 12;
const MOMENTUM_SECONDS = 0.1;

/** The horizontal distance at which a released swipe would come to rest. */
export function projectSwipe(event: {
  translationX: number;
  velocityX: number;
}): number {
  'worklet';
  return event.translationX + event.velocityX * MOMENTUM_SECONDS;
}
