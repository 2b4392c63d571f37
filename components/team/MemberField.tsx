import { PickerField, PickerSheet, type Option, type PickerFieldProps } from '@/components/ui';
import { useMemberList, useMemberName } from '@/hooks/useMembers';

interface MemberPickerProps {
  title: string;
  value?: string | null;
  onPick: (memberId: string) => unknown;
  onClose: () => void;
  /** Adds a first row for choosing no member, such as "Unassigned". */
  nobody?: { label: string; onPick: () => unknown };
}

export function MemberPicker({ onPick, nobody, ...sheet }: MemberPickerProps) {
  const members = useMemberList();
  const options: Option<string | null>[] = [
    ...(nobody ? [{ value: null, label: nobody.label }] : []),
    ...(members.value ?? []).map(({ id, displayName, email }) => ({
      value: id,
      label: displayName,
      detail: email,
    })),
  ];
  return (
    <PickerSheet
      {...sheet}
      source={members}
      options={options}
      onPick={(memberId) => (memberId ? onPick(memberId) : nobody?.onPick())}
    />
  );
}

interface MemberFieldProps extends PickerFieldProps, Pick<MemberPickerProps, 'nobody'> {
  value: string | null;
  onChange: (memberId: string) => unknown;
}

export function MemberField({ value, onChange, nobody, ...field }: MemberFieldProps) {
  return (
    <PickerField
      placeholder={nobody?.label ?? 'Choose a member'}
      {...field}
      text={useMemberName(value)}
      renderPicker={(close) => (
        <MemberPicker
          title={field.label}
          value={value}
          nobody={nobody}
          onPick={onChange}
          onClose={close}
        />
      )}
    />
  );
}
