import {runNodeScript} from './runNodeScript';

export type PhonePlatform = 'android' | 'ios';

export const PHONE_PLATFORMS: PhonePlatform[] = ['android', 'ios'];

interface ReactNativeConfig {
  dependencies: Record<string, {platforms: {android?: {sourceDir: string}}}>;
}

interface ExpoModulesConfig {
  modules: {packageName: string; projects?: {sourceDir: string}[]}[];
}

interface LinkedPackage {
  name: string;
  /** Empty on iOS. */
  gradleProjectDirectories: string[];
}

function runAutolinking<Output>(command: string, platform: string): Output {
  return JSON.parse(
    runNodeScript('expo/bin/autolinking', [
      command,
      '--platform',
      platform,
      '--json',
    ]),
  ) as Output;
}

/** The React Native libraries and Expo modules that Gradle or CocoaPods would link. */
export function listLinkedPackages(platform: PhonePlatform): LinkedPackage[] {
  const {dependencies} = runAutolinking<ReactNativeConfig>(
    'react-native-config',
    platform,
  );
  const {modules} = runAutolinking<ExpoModulesConfig>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );

  const libraries = Object.entries(dependencies).map(([name, {platforms}]) => ({
    name,
    gradleProjectDirectories: platforms.android
      ? [platforms.android.sourceDir]
      : [],
  }));
  const expoModules = modules.map(({packageName, projects = []}) => ({
    name: packageName,
    gradleProjectDirectories: projects.map(project => project.sourceDir),
  }));
  return [...libraries, ...expoModules];
}
