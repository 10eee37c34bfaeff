import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_FILE =
  /\.tsx?$|node_modules\/react-native-(reanimated|gesture-handler)\/.*\.js$/;
const WORKLET_CALL = /\buse(Animated[A-Z]\w+|DerivedValue|\w+Gesture)[(<]/;

/**
 * Runs the worklets Babel plugin, which records the closure that a Reanimated
 * hook uses as its dependencies. A browser has no UI runtime, so worklets
 * outside hooks need no transformation.
 */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: WORKLET_FILE, code: WORKLET_CALL },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['jsx', 'typescript'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
