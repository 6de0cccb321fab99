import type { FC } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, size, space, type, usePalette } from '@/theme';

/** The box that text, dates and times all sit in. */
export const useFieldStyle = () => {
  const { field, outline, text } = usePalette();
  return {
    ...type.input,
    color: text,
    backgroundColor: field,
    borderColor: outline,
    borderWidth: 1,
    borderRadius: radius.field,
    minHeight: size.button,
    paddingHorizontal: space.md,
  } as const;
};

export const TextField: FC<TextInputProps & { label: string }> = ({ label, ...props }) => (
  <TextInput
    aria-label={label}
    placeholderTextColor={usePalette().muted}
    returnKeyType="done"
    {...props}
    style={useFieldStyle()}
  />
);
