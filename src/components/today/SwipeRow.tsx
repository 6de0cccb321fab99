import { useRef, useState, type FC, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, size, usePalette } from '@/theme';
import { Icon, type IconName } from '../base/Icon';

interface SwipeRowProps {
  onComplete(): void;
  onDelete(): void;
  children: ReactNode;
}

/** Right completes and left deletes. Both are also buttons in Task Detail. */
export const SwipeRow: FC<SwipeRowProps> = ({ onComplete, onDelete, children }) => {
  const palette = usePalette();
  const row = useRef<SwipeableMethods>(null);
  // A browser would follow the drag with a click on the card.
  const [dragging, setDragging] = useState(false);
  const behind = (icon: IconName, tone: 'leaf' | 'danger'): ReactNode => (
    <View style={[styles.behind, { backgroundColor: palette[tone] }]}>
      <Icon name={icon} tone="onAccent" size={size.largeIcon} />
    </View>
  );
  return (
    <ReanimatedSwipeable
      ref={row}
      overshootLeft={false}
      overshootRight={false}
      containerStyle={styles.row}
      renderLeftActions={() => behind('checkmark', 'leaf')}
      renderRightActions={() => behind('trash', 'danger')}
      onSwipeableOpenStartDrag={() => setDragging(true)}
      onSwipeableWillClose={() => setDragging(false)}
      onSwipeableOpen={(direction) => {
        row.current?.close();
        if (direction === SwipeDirection.RIGHT) onComplete();
        else onDelete();
      }}
    >
      <View style={dragging && styles.dragged}>{children}</View>
    </ReanimatedSwipeable>
  );
};

const styles = StyleSheet.create({
  row: { borderRadius: radius.field },
  dragged: { pointerEvents: 'none' },
  behind: { width: 96, alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
});
