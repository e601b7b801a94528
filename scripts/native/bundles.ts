// Makes each release bundle and compiles it as a native build would.
import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {reactNative, read, report, ROOT, scratchFolder} from './project';

const BUNDLES = [
  {entry: 'index.js', platform: 'ios'},
  {entry: 'index.js', platform: 'android'},
];

/** Sources that serve tests and the browser preview, such as the billing that charges nothing. */
const NEVER_SHIPPED = /\.web\.tsx?$|[\\/](testing|local)[\\/.]/;

const COMPILERS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  COMPILERS[process.platform] ?? process.platform,
);

const bundle = path.join(scratchFolder(), 'bundle.js');
for (const {entry, platform} of BUNDLES) {
  reactNative([
    'bundle',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  execFileSync(hermesc, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);

  const sources: string[] = JSON.parse(read(`${bundle}.map`)).sources;
  report(
    `${entry} for ${platform}`,
    sources
      .map(file => path.relative(ROOT, file))
      .filter(file => !file.includes('node_modules'))
      .filter(file => NEVER_SHIPPED.test(file))
      .map(file => `${file} is in the release bundle`),
  );
}
