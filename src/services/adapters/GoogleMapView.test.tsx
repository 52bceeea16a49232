import { act, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { ThemeContext, themes } from 'src/theme/theme';

import { getMapView, GoogleMapView } from './GoogleMapView';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Marker: 'NativeMarker',
  Polyline: 'NativePolyline',
  PROVIDER_GOOGLE: 'google',
}));

const coordinate = { latitude: 47.27, longitude: -122.41 };

function createMap({ appearanceKey = 'north', theme = themes.dark, onPressMap = jest.fn() } = {}) {
  const marker = { id: 'star', coordinate, content: null, anchorX: 0.5, zIndex: 1 };
  return (
    <ThemeContext value={theme}>
      <GoogleMapView
        targetRegion={{ ...coordinate, latitudeDelta: 1, longitudeDelta: 1 }}
        markers={[{ ...marker, appearanceKey, onPress: jest.fn() }]}
        track={null}
        onRegionChange={jest.fn()}
        onPressMap={onPressMap}
        onLoad={jest.fn()}
      />
    </ThemeContext>
  );
}

const getProps = (type) => screen.UNSAFE_getByType(type).props;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [false, null],
  [true, GoogleMapView],
])('the map view for a build whose key is present: %s', (hasKey, expectedView) => {
  Constants.expoConfig.extra.hasMapKey = { ios: hasKey, android: hasKey };

  expect(getMapView()).toBe(expectedView);
});

test.each([
  ['dark', '#26272B'],
  ['light', '#F7F6F2'],
])('the Google map takes the %s theme', (scheme, expectedLandColor) => {
  render(createMap({ theme: themes[scheme] }));

  const { provider, customMapStyle } = getProps('NativeMap');
  expect([provider, customMapStyle[0].stylers]).toEqual(['google', [{ color: expectedLandColor }]]);
});

test('a marker is redrawn only after its appearance changes', () => {
  render(createMap());
  act(() => jest.advanceTimersByTime(500));
  expect(getProps('NativeMarker').tracksViewChanges).toBe(false);

  screen.rerender(createMap({ appearanceKey: 'south' }));

  expect(getProps('NativeMarker').tracksViewChanges).toBe(true);
});

test('a press on a marker is not a press on the map', () => {
  const onPressMap = jest.fn();
  render(createMap({ onPressMap }));

  getProps('NativeMap').onPress({ nativeEvent: { action: 'marker-press' } });

  expect(onPressMap).not.toHaveBeenCalled();
});

test('a new appearance mounts a new native marker', () => {
  render(createMap());
  const previousMarker = screen.UNSAFE_getByType('NativeMarker');

  screen.rerender(createMap({ appearanceKey: 'south' }));

  expect(screen.UNSAFE_getByType('NativeMarker') === previousMarker).toBe(false);
});

test("a marker's content is inside one view that is never flattened", () => {
  render(createMap());

  expect(screen.UNSAFE_getByType('NativeMarker').children).toMatchObject([
    { props: { collapsable: false } },
  ]);
});
