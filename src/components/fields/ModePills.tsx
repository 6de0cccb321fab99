import type { FC } from 'react';
import { t } from '@/locales';
import { MODES, type Mode } from '@/rules/model';
import type { IconName } from '../base/Icon';
import { Pills } from './Pills';

export const MODE_ICONS: Record<Mode, IconName> = {
  drive: 'car-outline',
  walk: 'walk-outline',
  bike: 'bicycle-outline',
};

export const ModePills: FC<{ mode: Mode; onChange(mode: Mode): void }> = ({ mode, onChange }) => (
  <Pills
    label={t('tripForm.mode')}
    options={MODES}
    labelOf={(option) => t(`modes.${option}`)}
    iconOf={(option) => MODE_ICONS[option]}
    chosen={mode}
    onPress={onChange}
  />
);
