import {existsSync} from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';
import {
  listLinkedPackages,
  PHONE_PLATFORMS,
  type PhonePlatform,
} from './linkedPackages';

const ML_KIT_PACKAGE = '@react-native-ml-kit/text-recognition';
const VISION_MODULE = 'vision-text-recognition';

/** `nativeDependencies` are the app's dependencies that have code for `platform`. */
export function findLinkingProblems(
  platform: PhonePlatform,
  nativeDependencies: string[],
  linkedNames: string[],
): string[] {
  const localModules = platform === 'ios' ? [VISION_MODULE] : [];
  const forbiddenNames = platform === 'ios' ? [ML_KIT_PACKAGE] : [];
  const expectedNames = [...nativeDependencies, ...localModules].filter(
    name => !forbiddenNames.includes(name),
  );

  return [
    ...expectedNames
      .filter(name => !linkedNames.includes(name))
      .map(name => `${platform} does not link ${name}`),
    ...forbiddenNames
      .filter(name => linkedNames.includes(name))
      .map(name => `${platform} must not link ${name}`),
  ];
}

export function checkAutolinking(): string[] {
  return PHONE_PLATFORMS.flatMap(platform => {
    const nativeDependencies = Object.keys(dependencies).filter(name =>
      existsSync(path.join('node_modules', name, platform)),
    );
    const linkedNames = listLinkedPackages(platform).map(({name}) => name);
    return findLinkingProblems(platform, nativeDependencies, linkedNames);
  });
}
