import { useState, type ReactNode } from 'react';

import type { IconName } from '@/constants/icons';

import { Field, FieldButton, type FieldFrameProps } from './Field';
import type { Option } from './OptionRow';
import { PickerSheet } from './PickerSheet';

export interface PickerFieldProps extends FieldFrameProps {
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface OpenerProps extends PickerFieldProps {
  /** What is chosen now. */
  text: string | null | undefined;
  renderPicker: (close: () => void) => ReactNode;
}

/** A field whose picker is only mounted, and so only loads anything, while it is open. */
export function PickerField(props: OpenerProps) {
  const { label, hint, error, placeholder = 'Choose', renderPicker, ...button } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton
        {...button}
        label={label}
        placeholder={placeholder}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderPicker(() => setIsOpen(false))}
    </Field>
  );
}

interface SelectFieldProps<Value> extends PickerFieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>) {
  return (
    <PickerField
      {...field}
      text={options.find((option) => option.value === value)?.label}
      renderPicker={(close) => (
        <PickerSheet
          title={field.label}
          options={options}
          value={value}
          onPick={onChange}
          onClose={close}
        />
      )}
    />
  );
}
