import {mkdirSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {PHONE_PLATFORMS} from './linkedPackages';
import {runNodeScript} from './runNodeScript';

/** Generates the native interfaces of the linked libraries, as both native builds do first. */
export function checkCodegen(outputDirectory: string): string[] {
  return PHONE_PLATFORMS.flatMap(platform => {
    const platformDirectory = path.join(outputDirectory, platform);
    mkdirSync(platformDirectory, {recursive: true});
    runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
      `--path=${process.cwd()}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${platformDirectory}`,
    ]);

    const fileNames = readdirSync(platformDirectory, {
      encoding: 'utf8',
      recursive: true,
    });
    const hasHeaders = fileNames.some(fileName => fileName.endsWith('.h'));
    return hasHeaders ? [] : [`codegen wrote no header files for ${platform}`];
  });
}
