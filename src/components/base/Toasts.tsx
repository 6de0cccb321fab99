import { useDeferredValue, useEffect, type FC } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useActions, usePlanner } from '@/hooks/planner';
import { t } from '@/locales';
import type { Announcement } from '@/store/state';
import { radius, size, space, usePalette } from '@/theme';
import { Button } from './Button';
import { Inline, Stack } from './Stack';
import { Txt } from './Txt';

const SHOWN_MS = 5000;

const Message: FC<Announcement> = ({ title, body, subject, undo }) => {
  const { openSubject } = useActions();
  const { card, primary, shadows } = usePalette();
  const action = (label: string, run?: () => void) => (
    <Button
      small
      label={label}
      onPress={() => {
        Toast.hide();
        run?.();
      }}
    />
  );
  return (
    <Inline
      role="alert"
      style={[styles.toast, { backgroundColor: card, borderColor: primary, boxShadow: shadows.float }]}
    >
      <Stack fill gap="xs">
        {title !== undefined && <Txt variant="strong">{title}</Txt>}
        <Txt>{body}</Txt>
        {subject !== undefined && (
          <Inline wrap>
            {subject && action(t('action.open'), () => openSubject({ subject, action: 'open' }))}
            {action(t('action.close'))}
          </Inline>
        )}
      </Stack>
      {undo && action(t('action.undo'), undo)}
    </Inline>
  );
};

const CONFIG: ToastConfig = { note: ({ isVisible, props }) => isVisible && <Message {...(props as Announcement)} /> };

/** Shows what the store announces. */
export const Toasts: FC = () => {
  const announcement = usePlanner((state) => state.announcement);
  const { bottom } = useSafeAreaInsets();
  // The host is not needed for the first frame, but should be there before the first toast.
  const hosted = useDeferredValue(true, false);
  useEffect(() => {
    if (!announcement || !hosted) return;
    AccessibilityInfo.announceForAccessibility(announcement.body);
    Toast.show({
      type: 'note',
      props: announcement,
      autoHide: announcement.subject === undefined,
      visibilityTime: SHOWN_MS,
    });
  }, [announcement, hosted]);
  return hosted && <Toast config={CONFIG} position="bottom" bottomOffset={bottom + size.bar + space.xxl} />;
};

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: size.content,
    minHeight: size.button,
    borderRadius: radius.field,
    borderWidth: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
