import { useRef, useState, type ReactElement } from 'react';
import { getDevicePath } from '../device/deviceControls';
import { WATCH_SCREENS, type WatchScreenName } from '../screenSizes';
import { DeviceToolbar } from './DeviceToolbar';

const SCREEN_LABELS: [WatchScreenName, string][] = [
  ['round227', 'Round 227'],
  ['round192', 'Round 192'],
  ['rectangular', '184 × 224'],
];

/** Converts wheel pixels to dp, so that one notch moves about one row. */
const WHEEL_TO_CROWN_RATIO = 0.5;

export function WatchPanel({
  hasFirebase,
}: {
  hasFirebase: boolean;
}): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [screenName, setScreenName] = useState<WatchScreenName>('round227');
  const { shape, width, height } = WATCH_SCREENS[screenName];
  const getControls = () => frameRef.current?.contentWindow?.watch;

  return (
    <section aria-label="Watch">
      <div className="watch-stage">
        <div className={`watch-case ${shape}`}>
          <iframe
            key={screenName}
            ref={frameRef}
            title="Watch screen"
            src={getDevicePath('watch', { shape, hasFirebase })}
            width={width}
            height={height}
          />
          <button
            className="crown"
            aria-label="Crown"
            title="Click for the watch face, scroll to turn"
            onClick={() => getControls()?.pressCrown()}
            onWheel={event =>
              getControls()?.rotateCrown(event.deltaY * WHEEL_TO_CROWN_RATIO)
            }
          />
        </div>
      </div>
      <div className="segments" role="group" aria-label="Screen size">
        {SCREEN_LABELS.map(([name, label]) => (
          <button
            key={name}
            aria-pressed={name === screenName}
            onClick={() => setScreenName(name)}
          >
            {label}
          </button>
        ))}
      </div>
      <DeviceToolbar deviceName="watch" frameRef={frameRef} />
    </section>
  );
}
