import {existsSync} from 'node:fs';
import path from 'node:path';

import {AndroidConfig} from 'expo/config-plugins';

import {listLinkedPackages} from './linkedPackages';

const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';

/** docs/privacy.md gives the reason for each. */
const ALLOWED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
];

/** Removed even when no source manifest declares them, because a Maven dependency can. */
const FORBIDDEN_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

interface PermissionElement {
  name: string;
  isRemoval: boolean;
}

async function readPermissions(
  manifestPath: string,
): Promise<PermissionElement[]> {
  const {manifest} =
    await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({$: attributes}) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    isRemoval: attributes['tools:node'] === 'remove',
  }));
}

export function findPermissionProblems(
  declaredNames: string[],
  removedNames: string[],
): string[] {
  return [...new Set([...FORBIDDEN_PERMISSIONS, ...declaredNames])]
    .filter(
      name =>
        !ALLOWED_PERMISSIONS.includes(name) && !removedNames.includes(name),
    )
    .map(name => `the release manifest does not remove ${name}`);
}

export async function checkPermissions(): Promise<string[]> {
  const libraryDirectories = listLinkedPackages('android').flatMap(
    linkedPackage => linkedPackage.gradleProjectDirectories,
  );
  const mainManifestPaths = ['android/app', ...libraryDirectories]
    .map(directory => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);

  const mainPermissions = await Promise.all(
    mainManifestPaths.map(readPermissions),
  );
  const releasePermissions = await readPermissions(RELEASE_MANIFEST_PATH);

  return findPermissionProblems(
    [...mainPermissions.flat(), ...releasePermissions].map(({name}) => name),
    releasePermissions.filter(({isRemoval}) => isRemoval).map(({name}) => name),
  );
}
