import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

import { settings } from '../../scripts/settings.mjs';

const projectRoot = fileURLToPath(new URL('../..', import.meta.url));
// `.web.*` selects the libraries' own web implementations. The project has no such files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' };
const apiUrl = `http://127.0.0.1:${settings.apiPort}`;

/** Applies Reanimated's Babel plugin, which Metro applies on the phone. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /^(?!.*node_modules).*\/src\/.*\.tsx?$/,
      code: /react-native-(reanimated|worklets|gesture-handler)|'worklet'/,
    },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code, map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: `${projectRoot}dev/preview`,
  cacheDir: `${settings.stateDirectory}/vite`,
  clearScreen: false,
  plugins: [workletsPlugin],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: {
    postcss: { plugins: [tailwindcss(`${projectRoot}tailwind.config.js`)] },
  },
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    outDir: `${settings.stateDirectory}/preview`,
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server: {
    host: '127.0.0.1',
    port: settings.previewPort,
    strictPort: true,
    proxy: {
      '/api': { target: apiUrl, rewrite: path => path.replace(/^\/api/, '') },
      '/socket.io': { target: apiUrl, ws: true },
    },
  },
  preview: { port: settings.previewPort },
}));
