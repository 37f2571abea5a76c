import AsyncStorage from '@react-native-async-storage/async-storage';
import { CHUNK_LENGTH, chunkedStorage } from './chunkedStorage';

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;
const LARGE_VALUE = [...'子丑寅卯辰巳午未申酉戌亥'].map((character) => character.repeat(CHUNK_LENGTH)).join('');

async function readStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

beforeEach(() => AsyncStorage.clear());

it('reads back a 9 MB value', async () => {
  await chunkedStorage.setItem('cache', LARGE_VALUE);

  expect(await chunkedStorage.getItem('cache')).toBe(LARGE_VALUE);
});

it('stores no value that Android cannot read', async () => {
  await chunkedStorage.setItem('cache', LARGE_VALUE);

  const byteCounts = (await readStoredValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

it('keeps a surrogate pair in one chunk', async () => {
  await chunkedStorage.setItem('cache', `${'a'.repeat(CHUNK_LENGTH - 1)}𡍼`);

  expect(await readStoredValues()).toContain('𡍼');
});

it('leaves nothing of a longer previous value', async () => {
  await chunkedStorage.setItem('cache', LARGE_VALUE);

  await chunkedStorage.setItem('cache', 'short');

  expect((await readStoredValues()).join('')).toBe('short');
});

it('reads a value that was stored whole', async () => {
  await AsyncStorage.setItem('cache', 'whole');

  expect(await chunkedStorage.getItem('cache')).toBe('whole');
});

it('removes every chunk and no other key', async () => {
  await AsyncStorage.setItem('cacheOwner', 'other');
  await chunkedStorage.setItem('cache', LARGE_VALUE);

  await chunkedStorage.removeItem('cache');

  expect(await AsyncStorage.getAllKeys()).toEqual(['cacheOwner']);
});
