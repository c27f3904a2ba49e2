jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
  iosRequestReadWriteGalleryPermission: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@shopify/react-native-skia', () => ({}));

// These libraries run their own JavaScript over a mocked native module.
Object.assign(require('react-native').NativeModules, {
  RNDocumentPicker: { pick: jest.fn() },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  },
});

// The chat socket stays in its connecting state.
global.WebSocket = class {
  static OPEN = 1;
  readyState = 0;
  close() {}
};
