import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import type { Point } from '@/rules/model';
import { usePalette } from '@/theme';
import { ROUTE_HEIGHT } from './RouteOutline';

/** Mounting this without a key crashes Android, and with one it reports usage to Google. */
export const GoogleMap: FC<{ points: Point[] }> = ({ points }) => {
  const { accent } = usePalette();
  const coordinates = points.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }));
  const framed = (values: number[]): [middle: number, delta: number] => {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return [(min + max) / 2, (max - min) * 1.4 + 0.01];
  };
  const [latitude, latitudeDelta] = framed(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = framed(points.map(({ lng }) => lng));
  const end = coordinates.at(-1);
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      initialRegion={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      style={styles.map}
    >
      <Polyline coordinates={coordinates} strokeColor={accent} strokeWidth={4} />
      {end && <Marker coordinate={end} />}
    </MapView>
  );
};

const styles = StyleSheet.create({ map: { height: ROUTE_HEIGHT * 1.5 } });
