import type { FC } from 'react';
import { useFormats, useNow } from '@/hooks/planner';
import { t } from '@/locales';
import { atClock, clockMinOf, dayOf } from '@/rules/time';
import { DateTimeInputs, type DateTimeProps } from './DateTimeInputs';
import { Pills } from './Pills';

/** A date and a time, with today and tomorrow one tap away. */
export const WhenField: FC<DateTimeProps> = ({ at, onChange }) => {
  const now = useNow();
  const formats = useFormats();
  return (
    <>
      <Pills
        label={t('field.day')}
        options={[dayOf(now), dayOf(now) + 1]}
        labelOf={(day) => formats.day(day, now)}
        chosen={dayOf(at)}
        onPress={(day) => onChange(atClock(day, clockMinOf(at || now)))}
      />
      <DateTimeInputs at={at} onChange={onChange} />
    </>
  );
};
