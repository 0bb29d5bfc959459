module.exports = {
  dependencies: {
    // Its ML Kit pod has no arm64 simulator binary. QrCodeScanner.ios.tsx uses AVFoundation.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
