import { useMaskedInputProps } from 'react-native-mask-input';

import { formatWhileTyping } from '@/domain/core/phone';
import { useSession } from '@/hooks/core/useSession';

import { TextField, type TextFieldProps } from './TextField';

/** Shapes a number as it is typed, in the workspace's country or, after a +, in any other. */
export function PhoneField({ value, onChange, ...field }: TextFieldProps) {
  const { country } = useSession().workspace;
  const masked = useMaskedInputProps({
    value: value ?? '',
    onChangeText: (text) => onChange(text),
    mask: (typed = '') =>
      [...formatWhileTyping(typed, country)].map((sign) => (/\d/.test(sign) ? /\d/ : sign)),
  });
  return <TextField {...field} kind="phone" value={masked.value} onChange={masked.onChangeText} />;
}
