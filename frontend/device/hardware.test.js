import { fakeHardware } from '../dev/fakes/fakeHardware';
import { loadWithNativeModules } from '../tests/support/nativeModules';

function loadAdapter(constants) {
  const nativeModule = { deviceName: "Yi-chun's phone", modelName: 'Pixel 9', osName: 'Android', ...constants };
  return loadWithNativeModules({ ExpoDevice: nativeModule }, () => require('./hardware')).hardware;
}

it.each([
  ['hardware', loadAdapter],
  ['fakeHardware', () => fakeHardware],
])('%s names the model and not the owner', (_name, loadHardware) => {
  expect(loadHardware().getModelName()).toBe('Pixel 9');
});

it('names the system if the model is unknown', () => {
  expect(loadAdapter({ modelName: null }).getModelName()).toBe('Android');
});
