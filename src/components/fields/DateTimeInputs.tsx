import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type FC } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useFormats } from '@/hooks/planner';
import { t } from '@/locales';
import { atClock, clockMinOf, dayOf, type Instant } from '@/rules/time';
import { usePalette } from '@/theme';
import { Inline } from '../base/Stack';
import { Tap } from '../base/Tap';
import { Txt } from '../base/Txt';
import { useFieldStyle } from './TextField';

export interface DateTimeProps {
  /** NaN while what was typed is incomplete. */
  at: Instant;
  onChange(at: Instant): void;
}

const PARTS = ['date', 'time'] as const;
type Part = (typeof PARTS)[number];

/** Opens the system's pickers: a dialog on Android, and wheels in place on iOS. */
export const DateTimeInputs: FC<DateTimeProps> = ({ at, onChange }) => {
  const formats = useFormats();
  const { scheme, primary } = usePalette();
  const { color: _color, fontSize: _fontSize, ...box } = useFieldStyle();
  const [open, setOpen] = useState<Part | null>(null);

  const pickerProps = (mode: Part) => ({
    mode,
    value: new Date(at),
    onValueChange: (_event: unknown, date: Date) => {
      const [dayAt, clockAt] = mode === 'date' ? [date.getTime(), at] : [at, date.getTime()];
      onChange(atClock(dayOf(dayAt), clockMinOf(clockAt)));
    },
  });

  const show = (part: Part): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...pickerProps(part), is24Hour: formats.uses24h });
    else setOpen(open === part ? null : part);
  };

  return (
    <>
      <Inline wrap>
        {PARTS.map((part) => (
          <Tap
            key={part}
            aria-label={t(`field.${part}`)}
            aria-valuetext={formats[part](at)}
            onPress={() => show(part)}
            style={[box, styles.part, open === part && { borderColor: primary }]}
          >
            <Txt variant="input">{formats[part](at)}</Txt>
          </Tap>
        ))}
      </Inline>
      {open && (
        <DateTimePicker
          key={open}
          {...pickerProps(open)}
          display="spinner"
          themeVariant={scheme}
          style={styles.wheels}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  part: { flexGrow: 1, justifyContent: 'center' },
  wheels: { alignSelf: 'center', maxWidth: '100%' },
});
