import {readFileSync} from 'node:fs';
import path from 'node:path';

import {devDependencies} from '../../package.json';
import {PHONE_PLATFORMS, type PhonePlatform} from './linkedPackages';
import {runNodeScript} from './runNodeScript';

const DEVELOPMENT_DIRECTORIES = ['/dev/', '/e2e/', '/scripts/', '/test/'];

/** Their presence also shows that the source map's paths have the expected form. */
const REQUIRED_SOURCES = [
  '/src/App.tsx',
  '/src/services/native/createNativeServices.ts',
];

interface ExportMetadata {
  fileMetadata: Record<PhonePlatform, {bundle: string}>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

/** Browser-only packages are development dependencies. */
function isDevelopmentSource(source: string): boolean {
  return (
    DEVELOPMENT_DIRECTORIES.some(directory => source.startsWith(directory)) ||
    Object.keys(devDependencies).some(name =>
      source.includes(`/node_modules/${name}/`),
    )
  );
}

/** `sources` are the paths in a source map, such as `/src/App.tsx`. */
export function findSourceProblems(sources: string[]): string[] {
  return [
    ...REQUIRED_SOURCES.filter(source => !sources.includes(source)).map(
      source => `lacks ${source}`,
    ),
    ...sources.filter(isDevelopmentSource).map(source => `includes ${source}`),
  ];
}

/** Exports both release bundles, which compiles them with hermesc, and inspects their sources. */
export function checkBundles(outputDirectory: string): string[] {
  runNodeScript('expo/bin/cli', [
    'export',
    ...PHONE_PLATFORMS.flatMap(platform => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const {fileMetadata} = readJson<ExportMetadata>(
    path.join(outputDirectory, 'metadata.json'),
  );

  return PHONE_PLATFORMS.flatMap(platform => {
    const {bundle} = fileMetadata[platform];
    if (!bundle.endsWith('.hbc')) return [`${bundle} is not Hermes bytecode`];

    const {sources} = readJson<{sources: string[]}>(
      path.join(outputDirectory, `${bundle}.map`),
    );
    return findSourceProblems(sources).map(
      problem => `the ${platform} bundle ${problem}`,
    );
  });
}
