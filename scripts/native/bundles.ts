// Makes each release bundle and compiles it as a native build would.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {
  reactNative,
  read,
  report,
  ROOT,
  scratchFolder,
  unless,
} from './project';
import {watchLinkingProblems} from './watch';

/** Sources that serve tests and the browser preview, such as the billing that charges nothing and the watch's unlock. */
const NEVER_SHIPPED = /^web[\\/]|\.web\.tsx?$|[\\/](testing|local)[\\/.]/;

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

/** Gives the bytecode's size, and the files that went into it. */
function build(
  entry: string,
  platform: string,
): {bytes: number; sources: string[]} {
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

  const mapped: string[] = JSON.parse(read(`${bundle}.map`)).sources;
  const sources = mapped.map(file => path.relative(ROOT, file));
  report(
    `${entry} for ${platform}`,
    sources
      .filter(file => !file.includes('node_modules'))
      .filter(file => NEVER_SHIPPED.test(file))
      .map(file => `${file} is in the release bundle`),
  );
  return {bytes: fs.statSync(`${bundle}.hbc`).size, sources};
}

build('index.js', 'ios');
const phone = build('index.js', 'android');
const watch = build('watch/index.js', 'android');
const share = watch.bytes / phone.bytes;
report(
  `the watch's bytecode is ${(100 * share).toFixed(1)}% of the phone's`,
  unless(share <= 0.5, 'It may be half at most'),
);
report(
  "native libraries of the watch's bundle",
  watchLinkingProblems(watch.sources),
);
