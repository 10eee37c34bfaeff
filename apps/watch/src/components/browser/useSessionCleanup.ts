import { useEffect, type RefObject } from 'react';
import { useWatchServices } from '../../../../../src/services/ServicesContext';
import type { WatchScreenProps } from '../../navigation/routes';
import type { PageRendererCommands } from './PageRenderer';

/** Clears the session's cookies, caches and storage, however the screen goes away. */
export function useSessionCleanup(
  { navigation, route }: WatchScreenProps<'Browser'>,
  rendererRef: RefObject<PageRendererCommands | null>,
): void {
  const services = useWatchServices();

  // Runs before a browser that replaces this one sends its first request.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        rendererRef.current?.stopLoading();
        services.clearBrowsingData();
      }),
    [navigation, rendererRef, services],
  );

  // Covers a crash, and what the page stored during the closing transition.
  useEffect(
    () => () => {
      const hasSuccessor = navigation
        .getState()
        .routes.some(
          ({ name, key }) => name === 'Browser' && key !== route.key,
        );
      if (!hasSuccessor) {
        services.clearBrowsingData();
      }
    },
    [navigation, route.key, services],
  );
}
