import { useRef, type FC, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, size, usePalette } from '@/theme';
import { Icon, type IconName } from '../base/Icon';

export interface SwipeRowProps {
  dragging: boolean;
  onDragging(dragging: boolean): void;
  onComplete(): void;
  onDelete(): void;
  children: ReactNode;
}

/** Right completes and left deletes. Both are also buttons in Task Detail. */
export const SwipeRow: FC<SwipeRowProps> = ({ dragging, onDragging, onComplete, onDelete, children }) => {
  const palette = usePalette();
  const row = useRef<SwipeableMethods>(null);
  const behind = (icon: IconName, tone: 'leaf' | 'danger'): ReactNode => (
    <View style={[styles.behind, { backgroundColor: palette[tone], opacity: dragging ? 1 : 0 }]}>
      <Icon name={icon} tone="onAccent" size={size.largeIcon} />
    </View>
  );
  return (
    <GestureHandlerRootView style={styles.row}>
      <ReanimatedSwipeable
        ref={row}
        overshootLeft={false}
        overshootRight={false}
        containerStyle={styles.row}
        renderLeftActions={() => behind('checkmark', 'leaf')}
        renderRightActions={() => behind('trash', 'danger')}
        onSwipeableOpenStartDrag={() => onDragging(true)}
        onSwipeableClose={() => onDragging(false)}
        onSwipeableOpen={(direction) => {
          row.current?.close();
          if (direction === SwipeDirection.RIGHT) onComplete();
          else onDelete();
        }}
      >
        {children}
      </ReanimatedSwipeable>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  row: { borderRadius: radius.field },
  behind: { width: 96, alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
});
