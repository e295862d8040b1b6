import path from 'node:path';
import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const projectRoot = path.resolve(import.meta.dirname, '../..');
const apiPort = process.env.API_PORT ?? '8000';
const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
const address = {host: '127.0.0.1', port: previewPort, strictPort: true};

// Directories are named by port so that several previews can run at once.
const outputDirectory = path.join(projectRoot, `build/preview-${previewPort}`);
const cacheDirectory = path.join(
  projectRoot,
  `node_modules/.vite/${previewPort}`,
);

const extensions = [
  ...['.web.tsx', '.web.ts', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

// React Native libraries publish JSX in .js files and require() their assets.
const moduleTypes = {
  '.js': 'jsx',
  '.png': 'dataurl',
} as const;

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\.[jt]sx?$/,
      code: /react-native-(reanimated|gesture-handler)|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['jsx', 'typescript'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

export default defineConfig(({command}) => ({
  root: import.meta.dirname,
  cacheDir: cacheDirectory,
  clearScreen: false,
  plugins: [workletsPlugin],
  define: {
    __DEV__: command === 'serve',
    global: 'globalThis',
    'import.meta.env.API_URL': JSON.stringify(`http://127.0.0.1:${apiPort}`),
  },
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  server: {...address, watch: {ignored: ['**/server/**', '**/build/**']}},
  preview: address,
  build: {
    outDir: outputDirectory,
    emptyOutDir: true,
    // Readable stack traces matter more than size in a development tool.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes},
  },
}));
