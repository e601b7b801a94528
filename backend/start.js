// Runs the TypeScript source in this process, so that signals reach the server itself.
process.env.TSX_TSCONFIG_PATH = require.resolve('./tsconfig.json');
require('tsx/cjs');
require('./src/main.ts');
