import type { FC } from 'react';
import { t } from '@/locales';
import { duration } from '@/locales/formats';
import { minutesIn } from '@/rules/forms';
import { Inline, Stack } from '../base/Stack';
import { Txt } from '../base/Txt';
import { Pills } from './Pills';
import { TextField } from './TextField';

const USUAL_MINUTES = [15, 30, 45];

export const LeadField: FC<{ typed: string; onChange(typed: string): void }> = ({ typed, onChange }) => (
  <>
    <Pills
      label={t('tripForm.lead')}
      options={USUAL_MINUTES}
      labelOf={duration}
      chosen={minutesIn(typed)}
      onPress={(minutes) => onChange(String(minutes))}
    />
    <Inline>
      <Stack fill>
        <TextField label={t('tripForm.leadField')} inputMode="numeric" value={typed} onChangeText={onChange} />
      </Stack>
      <Stack fill>
        <Txt tone="muted">{t('units.minutesWord')}</Txt>
      </Stack>
    </Inline>
  </>
);
