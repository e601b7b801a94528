import {transformAsync} from '@babel/core';
import fs from 'node:fs';
import path from 'node:path';
import {defineConfig, type Plugin} from 'vite';

const project = import.meta.dirname;
const sourceFolders = fs.readdirSync(path.join(project, 'src')).join('|');
const extensions = ['.tsx', '.ts', '.js'].map(ending => `.web${ending}`);
extensions.push('.tsx', '.ts', '.mjs', '.js', '.json');
// Some React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Without this step animated styles silently never update. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, file) {
    const animates =
      /\.tsx?$/.test(file) && code.includes('react-native-reanimated');
    if (!animates || file.includes('node_modules')) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: file,
      configFile: false,
      parserOpts: {plugins: ['typescript', 'jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

export default defineConfig(({mode}) => ({
  root: 'web',
  base: './',
  cacheDir: '../node_modules/.vite',
  plugins: [worklets],
  define: {global: 'globalThis', __DEV__: mode !== 'production'},
  resolve: {
    extensions,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: /^core\//, replacement: `${project}/core/`},
      {
        find: new RegExp(`^(${sourceFolders})(?=/|$)`),
        replacement: `${project}/src/$1`,
      },
    ],
  },
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      moduleTypes,
      // Libraries' 'use client' marks mean nothing in a page with no server.
      checks: {moduleLevelDirective: false},
      input: fs
        .readdirSync(path.join(project, 'web'))
        .filter(name => name.endsWith('.html'))
        .map(name => path.join(project, 'web', name)),
    },
  },
}));
