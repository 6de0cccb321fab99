import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '@/theme';

/** The browser's switch is a control of its own, which may not sit inside the row's. */
export const Knob: FC<{ on: boolean }> = ({ on }) => {
  const { accent, outline, onWelcome } = usePalette();
  return (
    <View
      style={[styles.track, { backgroundColor: on ? accent : outline, alignItems: on ? 'flex-end' : 'flex-start' }]}
    >
      <View style={[styles.thumb, { backgroundColor: onWelcome }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.full },
  thumb: { width: 22, height: 22, borderRadius: radius.full },
});
