import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { Trouble } from '@/hooks/useNotices';
import { radius, space, usePalette } from '@/theme';
import { Fact } from './Badge';
import { Stack } from './Stack';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface NoticeProps extends Omit<Trouble, 'tone'> {
  tone: Trouble['tone'] | 'primary';
}

export const Notice: FC<NoticeProps> = ({ tone, text, action }) => {
  const palette = usePalette();
  const fill = { primary: palette.tint, warning: palette.warningFill, danger: palette.dangerFill }[tone];
  const calm = tone === 'primary';
  return (
    <Stack gap="xs" style={[styles.notice, action && styles.withAction, { backgroundColor: fill }]}>
      <Fact alert={!calm} tone={tone} icon={calm ? 'information-circle-outline' : 'alert-circle-outline'} text={text} />
      {action && (
        <Tap onPress={action.onPress} style={styles.action}>
          <Txt variant="strong" tone={tone} style={styles.link}>
            {action.label}
          </Txt>
        </Tap>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  notice: { borderRadius: radius.field, padding: space.md, gap: 0 },
  withAction: { paddingBottom: 0 },
  action: { justifyContent: 'center', paddingLeft: 26 },
  link: { textDecorationLine: 'underline' },
});
