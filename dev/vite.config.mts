import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { resolve } from 'node:path';
import { defineConfig, type Plugin } from 'vite';
import { viteStaticCopy } from 'vite-plugin-static-copy';

const root = import.meta.dirname;
const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:8000';
const address = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

const SCRIPT_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx'];
const extensions = [
  ...SCRIPT_EXTENSIONS.map(extension => `.web${extension}`),
  ...SCRIPT_EXTENSIONS,
  '.json',
];

// Served under /tesseract, because tesseract.js downloads them from a CDN by default.
const TESSERACT_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/*-lstm.wasm.js',
  '@tesseract.js-data/{eng,kor}/4.0.0_best_int/*.gz',
];

// op-sqlite's worker expects a `.wasm` import to be a URL, which in Vite needs `?url`.
const wasmUrlPlugin: Plugin = {
  name: 'wasm-url',
  enforce: 'pre',
  resolveId(source, importer) {
    return source.endsWith('.wasm')
      ? this.resolve(`${source}?url`, importer)
      : null;
  },
};

export default defineConfig(({ mode }) => {
  const reactNativeGlobals = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  };

  return {
    root,
    appType: 'mpa',
    clearScreen: false,
    server: address,
    preview: address,
    define: {
      ...reactNativeGlobals,
      'import.meta.env.API_URL': JSON.stringify(apiUrl),
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      // Both locate their worker and WebAssembly files through import.meta.url.
      exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions },
        transform: { define: reactNativeGlobals },
      },
    },
    worker: { format: 'es', plugins: () => [wasmUrlPlugin] },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {
        input: [resolve(root, 'index.html'), resolve(root, 'phone.html')],
      },
    },
    plugins: [
      react(),
      babel({ plugins: ['react-native-worklets/plugin'] }),
      viteStaticCopy({
        silent: true,
        targets: TESSERACT_FILES.map(pattern => ({
          src: `../node_modules/${pattern}`,
          dest: 'tesseract',
          rename: { stripBase: true },
        })),
      }),
    ],
  };
});
