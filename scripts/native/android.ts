import fs from 'node:fs';
import path from 'node:path';
import {codegenConfig} from '../../package.json';
import {filesIn, reactNative, read, ROOT, unless} from './project';

export const ANDROID_SHARED = 'android/shared';

/** What codegen made of each of the app's own specs. */
const javaSpecs = (generated: string): string[] =>
  filesIn(codegenConfig.jsSrcsDir, /Native\w+\.ts$/).map(spec =>
    path.join(
      generated,
      'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs',
      `${path.basename(spec, '.ts')}Spec.java`,
    ),
  );

const kotlinIn = (gradleRoot: string): string[] =>
  [gradleRoot, ANDROID_SHARED]
    .flatMap(folder => filesIn(folder, /\.kt$/))
    .map(read);

const classExtending = (spec: string): RegExp =>
  new RegExp(`class (\\w+)\\([^)]*\\)\\s*:\\s*${spec}\\(`);

/** Each module that this app implements has every method, and is registered. */
function moduleProblems(gradleRoot: string, specFile: string): string[] {
  const spec = path.basename(specFile, '.java');
  const sources = kotlinIn(gradleRoot);
  const source = sources.find(text => classExtending(spec).test(text));
  if (!source) {
    return [];
  }
  const name = classExtending(spec).exec(source)?.[1];
  const methods = [...read(specFile).matchAll(/public abstract \S+ (\w+)\(/g)];
  return [
    ...methods.flatMap(([, method]) =>
      unless(
        source.includes(`override fun ${method}(`),
        `${name} lacks ${method}()`,
      ),
    ),
    ...unless(
      sources.some(text => text.includes(`(${spec}.NAME, ::${name})`)),
      `${name} is not registered`,
    ),
  ];
}

export function unimplementedSpecs(
  gradleRoots: string[],
  generated: string,
): string[] {
  const sources = gradleRoots.flatMap(kotlinIn);
  return javaSpecs(generated)
    .map(file => path.basename(file, '.java'))
    .filter(spec => !sources.some(text => classExtending(spec).test(text)))
    .map(spec => `No Kotlin class extends ${spec}`);
}

function manifestProblems(gradleRoot: string): string[] {
  const manifest = read(`${gradleRoot}/app/src/main/AndroidManifest.xml`);
  const sources = kotlinIn(gradleRoot);
  const resources = [`${gradleRoot}/app/src/main/res`, `${ANDROID_SHARED}/res`]
    .filter(folder => fs.existsSync(path.join(ROOT, folder)))
    .flatMap(folder => filesIn(folder, /\.(xml|png)$/));
  const defines = (file: string, type = '', name = '') =>
    path.basename(path.dirname(file)).startsWith(type)
      ? path.parse(file).name === name
      : read(file).includes(`<${type} name="${name}"`);
  return [
    ...[...manifest.matchAll(/android:name="(?:\.\w+)*\.(\w+)"/g)].flatMap(
      ([, name]) =>
        unless(
          sources.some(text => new RegExp(`class ${name}\\b`).test(text)),
          `The manifest names a missing class, ${name}`,
        ),
    ),
    ...[...manifest.matchAll(/"@(\w+)\/(\w+)"/g)].flatMap(([, type, name]) =>
      unless(
        resources.some(file => defines(file, type, name)),
        `The manifest names a missing resource, @${type}/${name}`,
      ),
    ),
  ];
}

function gradleProblems(gradleRoot: string): string[] {
  const script = read(`${gradleRoot}/app/build.gradle`);
  return [
    ...unless(
      script.includes('shared/app.gradle'),
      'The shared identity, signing and fonts are not applied',
    ),
    ...unless(
      !script.includes('signingConfigs.debug'),
      'A build is signed with the debug key by name',
    ),
  ];
}

function autolinkingProblems(gradleRoot: string): string[] {
  const {project} = JSON.parse(
    reactNative(['config'], path.dirname(gradleRoot)),
  );
  return unless(
    Boolean(project.android?.packageName),
    'Autolinking finds no Android project',
  );
}

export function androidProblems(
  gradleRoot: string,
  generated: string,
): string[] {
  return [
    ...autolinkingProblems(gradleRoot),
    ...gradleProblems(gradleRoot),
    ...manifestProblems(gradleRoot),
    ...javaSpecs(generated).flatMap(spec => moduleProblems(gradleRoot, spec)),
  ];
}
