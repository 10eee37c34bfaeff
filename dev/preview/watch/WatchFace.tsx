import type { ReactElement } from 'react';
import { Icon } from '../../../src/components/shared/Icon';
import { COMPLICATION_LINK } from '../../../src/services/complicationLink';
import type { ComplicationContent } from '../../../src/services/Services';
import { useClock } from '../useClock';
import { openApp } from './watchSystem';

interface WatchFaceProps {
  complication: ComplicationContent | null;
}

export function WatchFace({ complication }: WatchFaceProps): ReactElement {
  const time = useClock();
  return (
    <section className="layer watch-face" aria-label="Watch face">
      <span className="date">{time.format('ddd D MMM')}</span>
      <time>{time.format('HH:mm')}</time>
      <button
        className="complication"
        aria-label={`Complication: ${complication?.title ?? 'Porthole'}`}
        onClick={() => openApp(COMPLICATION_LINK)}
      >
        {complication === null && <Icon name="web" size={30} color="#93C5FD" />}
        {complication?.iconPngBase64 && (
          <img
            alt=""
            src={`data:image/png;base64,${complication.iconPngBase64}`}
          />
        )}
        {complication?.initial}
      </button>
    </section>
  );
}
