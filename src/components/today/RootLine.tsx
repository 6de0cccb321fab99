import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/theme';
import { Leaf } from './Leaf';

const WIDTH = 24;
const KNOT = 14;

interface RootLineProps {
  tone: Tone;
  /** A card hangs from a ring near its top. A label has a solid knot in its middle. */
  mark: 'node' | 'label';
  leaf?: boolean;
  ends?: boolean;
  children: ReactNode;
}

/** One stretch of the day's root, with what grows from it. */
export const RootLine: FC<RootLineProps> = ({ tone, mark, leaf = false, ends, children }) => {
  const { root, stripes, page } = usePalette();
  const isNode = mark === 'node';
  return (
    <View style={styles.row}>
      <View style={[styles.rail, isNode ? styles.nodeRail : styles.labelRail]}>
        <View style={[styles.line, ends && styles.lastLine, { backgroundColor: root }]} />
        {!leaf && (
          <View style={[styles.knot, { borderColor: stripes[tone], backgroundColor: isNode ? page : stripes[tone] }]} />
        )}
        <Leaf grown={leaf} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  rail: { width: WIDTH, alignItems: 'center' },
  nodeRail: { paddingTop: space.xl },
  labelRail: { justifyContent: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 3 },
  lastLine: { bottom: '50%' },
  knot: { width: KNOT, height: KNOT, borderWidth: 3, borderRadius: radius.full },
  content: { flex: 1, minWidth: 0, paddingVertical: 6 },
});
