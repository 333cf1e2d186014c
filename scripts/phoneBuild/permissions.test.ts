import {findPermissionProblems} from './permissions';

const REMOVED_NAMES = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

it('accepts permissions that are allowed or removed', () => {
  expect(findPermissionProblems(['CAMERA', 'INTERNET'], REMOVED_NAMES)).toEqual(
    [],
  );
});

it('requires the removal of INTERNET when no source manifest declares it', () => {
  const removedNames = REMOVED_NAMES.filter(name => name !== 'INTERNET');

  expect(findPermissionProblems([], removedNames)).toEqual([
    'the release manifest does not remove INTERNET',
  ]);
});

it('reports a permission that a new library adds', () => {
  expect(findPermissionProblems(['RECORD_AUDIO'], REMOVED_NAMES)).toEqual([
    'the release manifest does not remove RECORD_AUDIO',
  ]);
});
