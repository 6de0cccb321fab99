import type { FC, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/locales';
import { radius, size, space, usePalette } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Txt } from './Txt';

interface SheetProps {
  title: string;
  body?: string;
  children?: ReactNode;
  confirm?: ButtonProps;
  closeLabel?: string;
  onClose(): void;
}

/** A question at the foot of the screen, shown for as long as it is mounted. */
export const Sheet: FC<SheetProps> = ({ title, body, children, confirm, closeLabel = t('action.cancel'), onClose }) => {
  const { scrim, card, outline } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={[styles.scrim, { backgroundColor: scrim, paddingTop: top }]}>
        <Pressable role="button" aria-label={t('action.close')} onPress={onClose} style={styles.outside} />
        <ScrollView
          style={[styles.sheet, { backgroundColor: card }]}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
        >
          <View style={[styles.handle, { backgroundColor: outline }]} />
          <Txt variant="headline" role="heading">
            {title}
          </Txt>
          {body !== undefined && <Txt tone="muted">{body}</Txt>}
          {children}
          {confirm && <Button kind="main" {...confirm} />}
          <Button kind="plain" label={closeLabel} onPress={onClose} />
        </ScrollView>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  outside: { flexGrow: 1, minHeight: size.target },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { paddingHorizontal: space.gutter, paddingTop: space.md, gap: space.md },
  handle: { width: 40, height: 5, borderRadius: radius.full, alignSelf: 'center', marginBottom: space.xs },
});
