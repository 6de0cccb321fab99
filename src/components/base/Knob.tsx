import type { FC } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '@/theme';

/** The picture of a switch. Its row is the control, so that the whole row is the target. */
export const Knob: FC<{ on: boolean }> = ({ on }) => {
  const { accent, outline, onWelcome } = usePalette();
  return (
    <View aria-hidden style={styles.picture}>
      <Switch value={on} trackColor={{ true: accent, false: outline }} thumbColor={onWelcome} />
    </View>
  );
};

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
