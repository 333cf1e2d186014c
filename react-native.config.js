module.exports = {
  dependencies: {
    // ML Kit uploads usage metrics, and iOS has no permission that blocks it.
    // modules/vision-text-recognition replaces it there.
    '@react-native-ml-kit/text-recognition': {platforms: {ios: null}},
  },
};
