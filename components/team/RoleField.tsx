import { Field, Segments } from '@/components/ui';
import { ROLE_LABELS, type Role } from '@/domain/workspaces/types';
import type { FieldProps } from '@/hooks/core/useSchemaForm';

const OPTIONS = (['member', 'owner'] as const).map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
}));

const HINTS: Record<Role, string> = {
  member: 'Works with customers, pages, sequences, events and payment links.',
  owner:
    'Also manages the team, the channels and the payments account, and can delete the workspace.',
};

export function RoleField({ value, onChange, error }: FieldProps<Role>) {
  return (
    <Field label="Role" hint={HINTS[value]} error={error}>
      <Segments options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
