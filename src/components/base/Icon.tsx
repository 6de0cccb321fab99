import Ionicons from '@expo/vector-icons/Ionicons';
import type { FC } from 'react';
import { size as sizes, usePalette } from '@/theme';
import type { Ink } from './Txt';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: Ink;
  size?: number;
}

/** Always beside a label, so screen readers skip it. */
export const Icon: FC<IconProps> = ({ name, tone = 'primary', size = sizes.icon }) => (
  <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />
);
