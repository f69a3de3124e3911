import { fitViewport, MAP_HEIGHT, type MapProps } from '@lcs/client/sketch';
import { RADIUS } from '@lcs/client/tokens';
import type { Point } from '@lcs/contracts/rules/geography';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import { useTheme } from '../../theme/theme';
import { SketchMap } from './SketchMap';
import { useMovedPin } from './useMovedPin';

const TILES_WAIT_MS = 15_000;

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function regionAround(points: Point[]): Region {
  const view = fitViewport(points);
  return { ...toLatLng(view), latitudeDelta: view.span, longitudeDelta: view.span };
}

function isWithin(region: Region, { lat, lng }: Point): boolean {
  return (
    Math.abs(lat - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(lng - region.longitude) <= region.longitudeDelta / 2
  );
}

/** Google's map view. With no key, or when its tiles do not arrive, the drawn map takes over. */
export function PlaceMap(props: MapProps): ReactNode {
  const { pins, around, joined, onPick } = props;
  const { colors, scheme } = useTheme();
  // Android's map crashes the app when it has no key.
  const [tiles, setTiles] = useState<'loading' | 'loaded' | 'missing'>(
    Constants.expoConfig?.extra?.hasMapsKey ? 'loading' : 'missing',
  );
  useEffect(() => {
    if (tiles !== 'loading') return undefined;
    const timer = setTimeout(() => setTiles('missing'), TILES_WAIT_MS);
    return () => clearTimeout(timer);
  }, [tiles]);
  const map = useRef<MapView>(null);
  const inSight = useRef(regionAround(around));
  useMovedPin(pins, (pin) => {
    if (!isWithin(inSight.current, pin)) map.current?.animateToRegion(regionAround(pins));
  });
  if (tiles === 'missing') return <SketchMap {...props} />;

  const pick = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  return (
    <View style={{ height: MAP_HEIGHT, borderRadius: RADIUS.card, overflow: 'hidden' }}>
      <MapView
        ref={map}
        testID="google-map"
        provider={PROVIDER_GOOGLE}
        style={{ flex: 1 }}
        userInterfaceStyle={scheme}
        toolbarEnabled={false}
        initialRegion={regionAround(around)}
        onRegionChangeComplete={(region) => (inSight.current = region)}
        onMapLoaded={() => setTiles('loaded')}
        onPress={pick}
        // A tap on a named place comes only as this.
        onPoiClick={pick}
      >
        {joined && (
          <Polyline
            coordinates={pins.map(toLatLng)}
            strokeColor={colors.accentFill}
            strokeWidth={4}
          />
        )}
        {pins.map((pin, index) => (
          <Marker
            key={`${index}${pin.tone}`}
            coordinate={toLatLng(pin)}
            title={pin.label}
            pinColor={colors.tones[pin.tone]}
          />
        ))}
      </MapView>
    </View>
  );
}
