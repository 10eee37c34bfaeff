import { useEffect, useMemo, useState } from 'react';
import { COMPLICATION_LINK } from '../../../../src/services/complicationLink';
import type { WatchServices } from '../../../../src/services/Services';

export interface ComplicationTap {
  markHandled(): void;
}

/**
 * The tap that awaits handling, or null. The app's root holds it, so a tap
 * survives the store's loading and is not repeated when the navigator remounts.
 */
export function useComplicationTap(
  deepLinks: WatchServices['deepLinks'],
): ComplicationTap | null {
  const [isPending, setIsPending] = useState(false);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      if (url === COMPLICATION_LINK) {
        setIsPending(true);
      }
    }
    // Without a readable initial URL, the app opens on Home.
    deepLinks.getInitialUrl().then(handleUrl, () => {});
    return deepLinks.subscribe(handleUrl);
  }, [deepLinks]);

  return useMemo(
    () => (isPending ? { markHandled: () => setIsPending(false) } : null),
    [isPending],
  );
}
