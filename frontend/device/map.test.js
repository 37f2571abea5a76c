import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Commands } from 'react-native-maps/src/specs/NativeComponentMapView';
import { MapPin } from '../components/MapPin';
import { fakeMap } from '../dev/fakes/map/fakeMap';
import { ColorProvider } from '../theme/useColors';
import { map } from './map';

// The library's specs are its native side.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-maps/src/specs/NativeComponentMarker', () => 'RNMapsMarker');
jest.mock('react-native-maps/src/specs/NativeComponentMapView', () => ({
  __esModule: true,
  default: 'RNMapsMapView',
  Commands: { animateToRegion: jest.fn() },
}));
// The stand-in's terrain is made of DOM elements.
jest.mock('../dev/fakes/map/MapDrawing', () => ({ MapDrawing: () => null }));

const TAIPEI = { lat: 25.05, lng: 121.55, latSpan: 0.1, lngSpan: 0.1 };
const KAOHSIUNG = { ...TAIPEI, lat: 22.63, lng: 120.3 };

const getNativeView = (type) => screen.container.queryAll((element) => element.type === type)[0];

function buildMap({ MapView, Marker }, { count = 5, onPress, ...mapProps } = {}) {
  return (
    <ColorProvider>
      <MapView viewport={TAIPEI} {...mapProps}>
        <Marker position={TAIPEI} label="Taipei Office" onPress={onPress}>
          <MapPin count={count} />
        </Marker>
      </MapView>
    </ColorProvider>
  );
}

async function renderAdapter(props) {
  // The test renderer's views have no native handle.
  jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => null);
  await render(buildMap(map, props));
  const mapView = getNativeView('RNMapsMapView');
  await fireEvent(mapView, 'mapReady', { nativeEvent: {} });
  return {
    getMarker: (label) => screen.container.queryAll((element) => element.props.title === label)[0],
    zoomOut: () => fireEvent(mapView, 'regionChangeComplete', { nativeEvent: { region: { latitudeDelta: 0.2 } } }),
  };
}

async function renderFake(props) {
  await render(buildMap(fakeMap, props));
  const mapView = screen.getByTestId('map');
  await fireEvent(mapView, 'layout', { nativeEvent: { layout: { width: 300, height: 300 } } });
  return { getMarker: screen.getByLabelText, zoomOut: () => fireEvent(mapView, 'wheel', { deltaY: 300 }) };
}

describe.each([
  ['map', renderAdapter],
  ['fakeMap', renderFake],
])('%s', (_name, renderMap) => {
  it("gives screen readers a marker's label", async () => {
    const { getMarker } = await renderMap();

    expect(getMarker('Taipei Office')).toHaveTextContent('5');
  });

  it('reports a press on a marker', async () => {
    const onPress = jest.fn();
    const { getMarker } = await renderMap({ onPress });

    await fireEvent.press(getMarker('Taipei Office'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('reports the visible height after a zoom', async () => {
    const onZoom = jest.fn();
    const { zoomOut } = await renderMap({ onZoom });

    await zoomOut();

    expect(onZoom).toHaveBeenLastCalledWith(0.2);
  });
});

it('creates a new native marker when its count changes, only on Android', async () => {
  await renderAdapter({ count: 5 });
  const firstMarker = getNativeView('RNMapsMarker');

  await screen.rerender(buildMap(map, { count: 6 }));

  expect(getNativeView('RNMapsMarker') !== firstMarker).toBe(Platform.OS === 'android');
});

it('keeps the native marker while it shows the same', async () => {
  await renderAdapter();
  const firstMarker = getNativeView('RNMapsMarker');

  await screen.rerender(buildMap(map, { viewport: KAOHSIUNG }));

  expect(getNativeView('RNMapsMarker')).toBe(firstMarker);
});

it.each([
  [true, KAOHSIUNG],
  [false, TAIPEI],
])('moves to a new viewport only while following (isFollowing %s)', async (isFollowing, expectedViewport) => {
  await renderAdapter();

  await screen.rerender(buildMap(map, { viewport: KAOHSIUNG, isFollowing }));

  const [, regionJson] = Commands.animateToRegion.mock.lastCall;
  expect(JSON.parse(regionJson).latitude).toBe(expectedViewport.lat);
});
