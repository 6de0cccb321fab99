import { format } from 'date-fns/format';
import { useState, type FC } from 'react';
import { t } from '@/locales';
import { type, usePalette } from '@/theme';
import { Inline } from '../base/Stack';
import type { DateTimeProps } from './DateTimeInputs';
import { useFieldStyle } from './TextField';

const textsOf = (at: number): { at: number; date: string; time: string } => ({
  at,
  date: format(at, 'yyyy-MM-dd'),
  time: format(at, 'HH:mm'),
});

export const DateTimeInputs: FC<DateTimeProps> = ({ at, onChange }) => {
  const { paddingHorizontal, ...box } = useFieldStyle();
  const { scheme } = usePalette();
  // The browser reports a half-typed date as empty, and the other field has to keep its text meanwhile.
  const [typed, setTyped] = useState(() => textsOf(at));
  const texts = Object.is(typed.at, at) || Number.isNaN(at) ? typed : textsOf(at);
  return (
    <Inline wrap>
      {(['date', 'time'] as const).map((part) => (
        <input
          key={part}
          type={part}
          aria-label={t(`field.${part}`)}
          value={texts[part]}
          onChange={({ target }) => {
            const next = { ...texts, [part]: target.value };
            next.at = new Date(`${next.date}T${next.time}`).getTime();
            setTyped(next);
            onChange(next.at);
          }}
          style={{
            ...box,
            ...type.body,
            borderStyle: 'solid',
            boxSizing: 'border-box',
            colorScheme: scheme,
            flexGrow: 1,
            fontFamily: '-apple-system, "Segoe UI", Roboto, sans-serif',
            maxWidth: '100%',
            paddingInline: paddingHorizontal / 1.5,
          }}
        />
      ))}
    </Inline>
  );
};
