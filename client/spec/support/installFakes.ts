import {FileReader} from './fakes/FileReader';
import {phoneFetch} from './fakes/network';
import {phone} from './phone';

for (const [name, value] of Object.entries({...hostNode.webApis, fetch: phoneFetch, FileReader})) {
  Object.defineProperty(globalThis, name, {value, configurable: true, writable: true});
}

const defaultExport = value => ({__esModule: true, default: value});
const screenSize = () => ({x: 0, y: 0, width: 400, height: phone.screenHeight});

const fakes = {
  '@notifee/react-native': () => require('./fakes/notifee'),
  '@react-native-async-storage/async-storage': () =>
    defaultExport(require('./fakes/storage').asyncStorage),
  '@react-native-community/datetimepicker': () => require('./fakes/DateTimePicker'),
  '@react-native-community/netinfo': () => ({
    ...defaultExport(require('./fakes/netInfo').createNetInfo()),
    ...require('@react-native-community/netinfo/src/internal/types'),
  }),
  // FlashList's own jestSetup.js names an export that version 2.0 no longer has.
  '@shopify/flash-list/dist/recyclerview/utils/measureLayout': () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screenSize,
    measureFirstChildLayout: screenSize,
    measureItemLayout: () => ({...screenSize(), height: 72}),
  }),
  'expo-background-task': () => require('./fakes/system').backgroundTask,
  'expo-crypto': () => ({randomUUID: require('node:crypto').randomUUID}),
  'expo-file-system': () => require('./fakes/files').fileSystem,
  'expo-font': () => ({isLoaded: () => true}),
  'expo-image-manipulator': () => require('./fakes/photos').imageManipulator,
  'expo-image-picker': () => require('./fakes/photos').imagePicker,
  'expo-linking': () => require('./fakes/system').linking,
  'expo-localization': () => require('./fakes/system').localization,
  'expo-location': () => require('./fakes/system').location,
  'expo-secure-store': () => require('./fakes/storage').secureStore,
  'expo-sharing': () => require('./fakes/files').sharing,
  'expo-task-manager': () => require('./fakes/system').taskManager,
  'react-native-maps': () => require('./fakes/MapView'),
  'react-native-pager-view': () => require('./fakes/PagerView'),
  'react-native-safe-area-context': () =>
    require('react-native-safe-area-context/jest/mock').default,
  // The preset's loader takes a callback, where React Native now expects a promise.
  'react-native/Libraries/Image/NativeImageLoaderAndroid': () =>
    defaultExport({getSize: async () => ({width: 320, height: 240})}),
  'react-native/Libraries/Image/NativeImageLoaderIOS': () =>
    defaultExport({getSize: async () => [320, 240]}),
  'react-native/Libraries/AppState/AppState': () =>
    defaultExport(require('./fakes/system').appState),
  'react-native/Libraries/Components/AccessibilityInfo/AccessibilityInfo': () =>
    defaultExport({
      ...jest.requireActual('@react-native/jest-preset/jest/mocks/AccessibilityInfo').default,
      announceForAccessibilityWithOptions: text => phone.announcements.push(text),
      sendAccessibilityEvent: view => (phone.focused = view),
    }),
};

for (const [library, fake] of Object.entries(fakes)) jest.doMock(library, fake);
