// Stand-ins for the native modules that Jest's iOS and Android presets leave empty. They are written from
// each library's documented API, so they show what the app asks of a tablet, not what a tablet then does.
import 'react-native-gesture-handler/jestSetup';
import { hardware as mockHardware } from './hardware';

globalThis.WebSocket = requireInNode('ws');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-firebase/crashlytics', () => {
  throw new Error('Firebase is not linked into a build that has no Google service file.');
});
jest.mock('expo-crypto', () => require('./crypto'));

// Nothing is laid out here, so a recycling list would have no room for any row.
jest.mock('@shopify/flash-list', () => ({
  FlashList: (props) =>
    require('react').createElement(require('react-native').FlatList, { ...props, initialNumToRender: 100 }),
}));

jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockHardware.secrets.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore refuses the key "${key}".`);
    mockHardware.secrets.set(key, value);
  }),
  deleteItemAsync: jest.fn(async (key) => void mockHardware.secrets.delete(key)),
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create() {
      this.write('');
    }
    write(content) {
      mockHardware.files.set(this.uri, content);
    }
    async move(target) {
      target.write(mockHardware.files.get(this.uri));
      mockHardware.files.delete(this.uri);
    }
  },
}));

// The "PDF" holds the HTML that it was printed from.
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    const uri = 'file:///cache/Print/printed.pdf';
    mockHardware.files.set(uri, html);
    return { uri };
  }),
}));

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async (uri, { mimeType }) => {
    mockHardware.shared.push({ name: uri.split('/').pop(), mimeType, content: mockHardware.files.get(uri) });
  }),
}));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => {
    const player = {
      playing: false,
      play: () => void (player.playing = true),
      pause: () => void (player.playing = false),
      remove: () => player.pause(),
      seekTo: async () => {},
    };
    mockHardware.players.push(player);
    return player;
  }),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  AndroidNotificationPriority: { HIGH: 'high', MAX: 'max' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  scheduleNotificationAsync: jest.fn(async () => 'notification'),
  dismissNotificationAsync: jest.fn(async () => {}),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

// A test that signs supplies the picture: captureRef.mockResolvedValue(base64Png).
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
