import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

// Libraries publish their browser code under `.web.*` names; the app has no such file.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// Several React Native packages publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\//;

function getParserPlugins(filename) {
  if (filename.endsWith('.ts')) {
    return ['typescript'];
  }
  return filename.endsWith('.tsx') ? ['jsx', 'typescript'] : ['jsx'];
}

const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const [filename] = id.split('?');
    const isScript = /\.[jt]sx?$/.test(filename) && !filename.startsWith('\0');
    const isEligible =
      !filename.includes('node_modules') || WORKLET_PACKAGES.test(filename);
    if (
      !isScript ||
      !isEligible ||
      !/['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture\.|with(Timing|Spring)\b/.test(
        code,
      )
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {plugins: getParserPlugins(filename)},
      plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
    });
    return {code: result.code, map: result.map};
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  define: {
    global: 'globalThis',
    __DEV__: 'true',
    'process.env.NODE_ENV': '"development"',
  },
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes},
  },
});
