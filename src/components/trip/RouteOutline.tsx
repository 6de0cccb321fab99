import { useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/locales';
import type { Point } from '@/rules/model';
import { radius, space, usePalette } from '@/theme';
import { Icon } from '../base/Icon';

export const ROUTE_HEIGHT = 180;
const STROKE = 4;
const PIN = 28;

interface Pixel {
  x: number;
  y: number;
}

/** Fits the points into the box, with north up and distances true to each other. */
const project = (points: Point[], width: number): Pixel[] => {
  const { lat = 0, lng = 0 } = points[0] ?? {};
  const flat = points.map((point) => ({
    x: (((point.lng - lng + 540) % 360) - 180) * Math.cos((lat * Math.PI) / 180),
    y: lat - point.lat,
  }));
  const extent = (values: number[]): { middle: number; span: number } => {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { middle: (min + max) / 2, span: max - min || 1e-9 };
  };
  const [across, down] = [extent(flat.map(({ x }) => x)), extent(flat.map(({ y }) => y))];
  const scale = Math.min((width - 2 * space.xxl) / across.span, (ROUTE_HEIGHT - 2 * space.xxl) / down.span);
  return flat.map(({ x, y }) => ({
    x: width / 2 + (x - across.middle) * scale,
    y: ROUTE_HEIGHT / 2 + (y - down.middle) * scale,
  }));
};

const strokeBetween = (a: Pixel, b: Pixel) => {
  const width = Math.hypot(b.x - a.x, b.y - a.y) + STROKE;
  const transform = [{ rotate: `${Math.atan2(b.y - a.y, b.x - a.x)}rad` }];
  return { width, left: (a.x + b.x - width) / 2, top: (a.y + b.y - STROKE) / 2, transform };
};

/** The route's shape, drawn here so that looking at it tells no map service anything. */
export const RouteOutline: FC<{ points: Point[] }> = ({ points }) => {
  const { field, primary, card } = usePalette();
  const [width, setWidth] = useState(0);
  const pixels = width > 0 ? project(points, width) : [];
  const [first, last] = [pixels[0], pixels.at(-1)];
  return (
    <View
      accessible
      role="img"
      aria-label={t('tripDetail.outline')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.box, { backgroundColor: field }]}
    >
      {pixels.slice(1).map((pixel, index) => (
        <View
          key={index}
          style={[styles.stroke, { backgroundColor: primary }, strokeBetween(pixels[index] ?? pixel, pixel)]}
        />
      ))}
      {first && (
        <View
          style={[styles.start, { left: first.x - 7, top: first.y - 7, borderColor: primary, backgroundColor: card }]}
        />
      )}
      {last && (
        <View style={[styles.pin, { left: last.x - PIN / 2, top: last.y - PIN }]}>
          <Icon name="location" tone="leaf" size={PIN} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { height: ROUTE_HEIGHT, borderRadius: radius.field, overflow: 'hidden' },
  stroke: { position: 'absolute', height: STROKE, borderRadius: STROKE },
  start: { position: 'absolute', width: 14, height: 14, borderWidth: 3, borderRadius: radius.full },
  pin: { position: 'absolute' },
});
