module.exports = {
  dependencies: {
    // iOS scans with AVFoundation. ML Kit would need iOS 15.5 and is reported
    // to break simulator builds on Apple silicon.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
