import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/locales';
import { size, space, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Knob } from './Knob';
import { Stack } from './Stack';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface RowProps {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: Tone;
  /** Makes the row a switch. */
  on?: boolean;
  locked?: boolean;
  onPress?(): void;
}

/** One line of a group: an icon and a label, then a switch or a chevron. */
export const Row: FC<RowProps> = ({ icon, label, detail, tone = 'muted', on, locked, onPress }) => {
  const content = (
    <>
      <Icon name={icon} size={size.largeIcon} />
      <Stack fill gap="xs">
        <Txt variant="label">{label}</Txt>
        {detail ? <Txt tone={tone}>{detail}</Txt> : null}
      </Stack>
      {on !== undefined ? (
        <Knob on={on} />
      ) : (
        onPress && <Icon name={locked ? 'lock-closed' : 'chevron-forward'} tone="muted" />
      )}
    </>
  );
  if (!onPress) return <Stack style={styles.row}>{content}</Stack>;
  return (
    <Tap
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      aria-label={locked ? t('action.locked', { label }) : undefined}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Tap>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.button },
});
