import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Txt } from './Txt';

interface BlankProps {
  icon: IconName;
  title: string;
  body?: string;
  action?: ButtonProps;
}

/** Stands where there is nothing to show, and says what to do next. */
export const Blank: FC<BlankProps> = ({ icon, title, body, action }) => (
  <Stack gap="md" style={styles.blank}>
    <Icon name={icon} size={48} />
    <Txt variant="title" centred>
      {title}
    </Txt>
    {body !== undefined && (
      <Txt tone="muted" centred>
        {body}
      </Txt>
    )}
    {action && <Button kind="main" {...action} />}
  </Stack>
);

const styles = StyleSheet.create({
  blank: { alignItems: 'center', paddingVertical: space.xxl },
});
