import { useEffect, useEffectEvent, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { getInitial } from '../../../../src/favicons/letterTile';
import { useFavicon } from '../../../../src/hooks/useFavicon';
import { useAppSelector } from '../../../../src/hooks/useStore';
import type { ComplicationContent } from '../../../../src/services/Services';
import { useWatchServices } from '../../../../src/services/ServicesContext';
import { selectComplicationFavorite } from './selectComplicationFavorite';

/**
 * Wear OS limits the rate of complication updates. The delay merges a new
 * favourite and the read of its stored icon into one update.
 */
export const PUBLISH_DELAY_MS = 500;

/** Publishes the complication's content at start, and whenever it differs. */
export function ComplicationPublisher(): null {
  const { complication } = useWatchServices();
  const favorite = useAppSelector(selectComplicationFavorite);
  const title = favorite?.title;
  const iconPngBase64 = useFavicon(favorite?.url ?? null);
  const publishedContent = useRef<ComplicationContent | null>(undefined);

  const publishIfChanged = useEffectEvent(() => {
    const content =
      title === undefined
        ? null
        : { initial: getInitial(title), title, iconPngBase64 };
    if (!shallowEqual(content, publishedContent.current)) {
      publishedContent.current = content;
      complication.publish(content);
    }
  });

  useEffect(() => {
    const timer = setTimeout(publishIfChanged, PUBLISH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [title, iconPngBase64]);
  // The app can exit during the delay.
  useEffect(() => publishIfChanged, []);

  return null;
}
