import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../components/RuntimeProvider';

/** The icon of a normalized URL's host as a base64 PNG, loaded while the caller is mounted. */
export function useFavicon(url: string | null): string | null {
  const { favicons } = useRuntime();
  const subscribe = useCallback(
    (onChange: () => void) =>
      url ? favicons.subscribe(url, onChange) : () => {},
    [favicons, url],
  );
  return useSyncExternalStore(subscribe, () =>
    url ? favicons.getIcon(url) : null,
  );
}
