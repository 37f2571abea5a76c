import { configure } from '@testing-library/react-native';
import * as ReactNative from 'react-native';

// React Native loads these on first use. With a cold transform cache that takes longer than a findBy query waits.
const LAZY_EXPORTS = [
  'ActivityIndicator',
  'Animated',
  'FlatList',
  'KeyboardAvoidingView',
  'Modal',
  'Pressable',
  'RefreshControl',
  'ScrollView',
  'Switch',
  'TextInput',
];
LAZY_EXPORTS.forEach((name) => Reflect.get(ReactNative, name));

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Responses from the real server arrive at any time, so React must not expect every update inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
});

afterEach(() => {
  jest.useRealTimers();
});
