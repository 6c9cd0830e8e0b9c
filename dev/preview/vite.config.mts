import { transformAsync } from '@babel/core';
import { resolve } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

/** The libraries' own browser builds come first. The app has no `.web` file. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const WORKLET_MODULE_PATTERN =
  /(\/src\/(components|hooks)|react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.(tsx?|js)$/;

/** Runs the Babel plugin that Metro runs on a phone: Reanimated needs its output in a browser too. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_MODULE_PATTERN, code: /worklet|reanimated|gesture/i },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

/** Outside its root Vite watches single files, and loses each one that a checkout replaces. */
const watchSourcePlugin: Plugin = {
  name: 'watch-source',
  configureServer({ watcher }) {
    watcher.add(resolve(import.meta.dirname, '../../src'));
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [workletsPlugin, watchSourcePlugin],
  define: { __DEV__: 'true', global: 'globalThis', 'process.env.JEST_WORKER_ID': 'undefined' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
    },
  },
});
