// ML Kit's metrics upload cannot be disabled on iOS, which uses the Vision framework instead.
const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    '@react-native-ml-kit/barcode-scanning': ANDROID_ONLY,
    '@react-native-ml-kit/text-recognition': ANDROID_ONLY,
  },
};
