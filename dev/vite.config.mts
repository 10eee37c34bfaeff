import { resolve } from 'node:path';
import { defineConfig } from 'vite';
import { createProxyPlugin } from './server/createProxyPlugin';
import { createWorkletsPlugin } from './server/createWorkletsPlugin';
import {
  isInternetEnabled,
  outputDirectory,
  pageNames,
  previewHost,
  previewPort,
} from './server/environment';

const root = resolve('dev/preview');
const address = { host: previewHost, port: previewPort, strictPort: true };

/** Libraries keep their browser implementation in `.web.*` files. */
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root,
  appType: 'mpa',
  cacheDir: resolve(outputDirectory, 'vite-cache'),
  plugins: [createWorkletsPlugin(), createProxyPlugin({ isInternetEnabled })],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      plugins: [createWorkletsPlugin()],
    },
  },
  server: { ...address, cors: false },
  preview: { ...address, cors: false },
  build: {
    outDir: resolve(outputDirectory, 'site'),
    emptyOutDir: true,
    // Stack traces of failed tests stay readable.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: pageNames.map(name => resolve(root, `${name}.html`)),
      onLog: (level, log, handleLog) =>
        log.code === 'MODULE_LEVEL_DIRECTIVE' || handleLog(level, log),
    },
  },
}));
