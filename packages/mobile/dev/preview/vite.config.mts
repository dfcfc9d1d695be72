import type { Plugin, Rolldown } from 'vite';

import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The `.web` extensions select the libraries' own browser builds. The app has no such files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const LIBRARY_OPTIONS: Pick<Rolldown.InputOptions, 'moduleTypes' | 'external'> = {
  moduleTypes: { '.js': 'jsx' },
  external: [/^react-native\/Libraries\//, /^@react-native\/assets-registry/],
};

/** Compiles the app's worklets, as Metro does through babel.config.js. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    transform: {
      filter: { id: /packages\/mobile\/src\/.*\.tsx?$/, code: /'worklet'|react-native-(reanimated|gesture-handler)/ },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  logLevel: 'error',
  plugins: [react(), compileWorklets()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { ...LIBRARY_OPTIONS, resolve: { extensions: EXTENSIONS } } },
  build: {
    outDir: path.resolve(import.meta.dirname, '../../build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: LIBRARY_OPTIONS,
  },
  server: { host: '127.0.0.1', strictPort: true },
  preview: { host: '127.0.0.1', strictPort: true },
}));
