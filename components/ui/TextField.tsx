import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/core/useTheme';

import { Field, useInputStyles, type FieldFrameProps } from './Field';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and corrections that suit each kind of text. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { ...VERBATIM, inputMode: 'tel' },
  link: { ...VERBATIM, inputMode: 'url' },
  code: VERBATIM,
  number: { inputMode: 'numeric' },
  amount: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> {
  label: string;
  value: string | null | undefined;
  onChange: (text: string) => void;
  kind?: keyof typeof KINDS;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

/** The box alone, for where a visible label would be in the way. */
export function Input(props: InputProps) {
  const {
    label,
    value,
    onChange,
    kind = 'text',
    hasError,
    style,
    onFocus,
    onBlur,
    ...rest
  } = props;
  const styles = useInputStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      {...KINDS[kind]}
      {...rest}
      aria-label={label}
      value={value ?? ''}
      onChangeText={(text) => onChange(text)}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      placeholderTextColor={palette.muted}
      cursorColor={palette.primary}
      style={[
        styles.box,
        styles.text,
        rest.multiline && styles.multiline,
        hasError && styles.invalid,
        isFocused && styles.focused,
        rest.readOnly && styles.readOnly,
        style,
      ]}
    />
  );
}

export type TextFieldProps = FieldFrameProps & Omit<InputProps, 'hasError'>;

export function TextField({ hint, error, ...input }: TextFieldProps) {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <Input {...input} hasError={Boolean(error)} />
    </Field>
  );
}
