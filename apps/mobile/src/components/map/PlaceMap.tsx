import { RADIUS } from '@lcs/client/tokens';
import type { Point } from '@lcs/contracts/rules/geography';
import Constants from 'expo-constants';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { useTheme } from '../../theme/theme';
import { fitViewport, MAP_HEIGHT, type MapProps } from './sketch.model';
import { SketchMap } from './SketchMap';

const TILES_WAIT_MS = 15_000;

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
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
  if (tiles === 'missing') return <SketchMap {...props} />;

  const view = fitViewport(around);
  return (
    <View style={{ height: MAP_HEIGHT, borderRadius: RADIUS.card, overflow: 'hidden' }}>
      <MapView
        testID="google-map"
        provider={PROVIDER_GOOGLE}
        style={{ flex: 1 }}
        userInterfaceStyle={scheme}
        toolbarEnabled={false}
        initialRegion={{ ...toLatLng(view), latitudeDelta: view.span, longitudeDelta: view.span }}
        onMapLoaded={() => setTiles('loaded')}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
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
