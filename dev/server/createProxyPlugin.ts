import type { Plugin } from 'vite';
import { createPageFetcher } from './createPageFetcher';
import { createProxyMiddleware } from './createProxyMiddleware';

interface ProxyOptions {
  isInternetEnabled: boolean;
}

/** Adds the HTTP proxy to both `vite` and `vite preview`. */
export function createProxyPlugin({ isInternetEnabled }: ProxyOptions): Plugin {
  const middleware = createProxyMiddleware(
    createPageFetcher(isInternetEnabled ? fetch : null),
  );
  return {
    name: 'http-proxy',
    configureServer(server) {
      server.middlewares.use(middleware);
    },
    configurePreviewServer(server) {
      server.middlewares.use(middleware);
    },
  };
}
