import { ContactField } from '@/components/contacts/ContactField';
import { MemberField } from '@/components/team/MemberField';
import { DateTimeField, Field, optionsOf, Segments, TextField } from '@/components/ui';
import { PRIORITY_LABELS } from '@/domain/tasks/types';
import type { useTaskForm } from '@/hooks/useTasks';

export function TaskFields({ form }: { form: ReturnType<typeof useTaskForm> }) {
  const contact = form.field('contactId');
  return (
    <>
      <TextField label="Title" placeholder="What needs doing?" {...form.field('title')} />
      <MemberField label="Assignee" {...form.field('assigneeId')} />
      <DateTimeField label="Due date" dateOnly {...form.field('dueAt')} />
      <ContactField
        label="Contact"
        nobody={{ label: 'No contact', onPick: () => contact.onChange(null) }}
        {...contact}
      />
      <Field label="Priority">
        <Segments options={optionsOf(PRIORITY_LABELS)} {...form.field('priority')} />
      </Field>
    </>
  );
}
