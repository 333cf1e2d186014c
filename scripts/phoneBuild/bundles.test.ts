import {findSourceProblems} from './bundles';

const APP_SOURCES = [
  '/src/App.tsx',
  '/src/services/native/createNativeServices.ts',
];

it.each([
  '/dev/index.tsx',
  '/test/fakes/clock.ts',
  '/node_modules/react-native-web/dist/index.js',
  '/node_modules/sql.js/dist/sql-wasm.js',
])('reports %s', source => {
  expect(findSourceProblems([...APP_SOURCES, source])).toEqual([
    `includes ${source}`,
  ]);
});

it('accepts a directory named dev inside a dependency', () => {
  expect(
    findSourceProblems([...APP_SOURCES, '/node_modules/expo/dev/index.js']),
  ).toEqual([]);
});

it('reports a bundle without the native services', () => {
  expect(findSourceProblems(['/src/App.tsx'])).toEqual([
    'lacks /src/services/native/createNativeServices.ts',
  ]);
});
