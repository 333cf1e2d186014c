const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// The worklets Babel plugin needs these packages' sources, which Metro also uses.
const SOURCE_PACKAGES = [
  '@gorhom/bottom-sheet',
  'react-native-gesture-handler',
  'react-native-gesture-handler/ReanimatedSwipeable',
];

function selectSourceEntry(manifest) {
  return {...manifest, main: manifest['react-native']};
}

module.exports = (request, options) =>
  resolveWithWorklets(
    request,
    SOURCE_PACKAGES.includes(request)
      ? {...options, packageFilter: selectSourceEntry}
      : options,
  );
