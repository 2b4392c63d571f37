import { formatWithMask } from 'react-native-mask-input';

import { formatWhileTyping } from '@/domain/core/phone';
import { tidyLine } from '@/domain/core/text';
import { useSession } from '@/hooks/core/useSession';

import { TextField, type TextFieldProps } from './TextField';

const withoutPunctuation = (text: string) => text.replace(/[^\p{L}\p{N}+]/gu, '');

/** A mask drops whatever it does not expect, so text such as "(+44) 20…" stays as it was pasted. */
function shapePhone(typed: string, country: string): string {
  const text = tidyLine(typed.normalize('NFKC'));
  const mask = [...formatWhileTyping(text, country)].map((sign) => (/\d/.test(sign) ? /\d/ : sign));
  const { masked } = formatWithMask({ text, mask });
  return withoutPunctuation(masked) === withoutPunctuation(text) ? masked : typed;
}

/** Shapes a number as it is typed, in the workspace's country or, after a +, in any other. */
export function PhoneField({ value, onChange, ...field }: TextFieldProps) {
  const { country } = useSession().workspace;
  return (
    <TextField
      {...field}
      kind="phone"
      value={shapePhone(value ?? '', country)}
      onChange={(typed) => onChange(shapePhone(typed, country))}
    />
  );
}
