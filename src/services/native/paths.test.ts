import {toFilePath, toFileUri} from './paths';

it('percent-encodes each segment of a path', () => {
  expect(toFileUri('/cache/家 #1%.csv')).toBe(
    'file:///cache/%E5%AE%B6%20%231%25.csv',
  );
});

it('decodes a file URI', () => {
  expect(toFilePath('file:///cache/%E5%AE%B6%20%231%25.csv')).toBe(
    '/cache/家 #1%.csv',
  );
});

it('rejects a URI with another scheme', () => {
  expect(() => toFilePath('content://media/1')).toThrow(
    'uri must start with file://, received content://media/1',
  );
});
