import { ContactField } from '@/components/contacts/ContactField';
import { MemberField } from '@/components/team/MemberField';
import {
  Column,
  DateTimeField,
  Field,
  IconButton,
  optionsOf,
  Row,
  Segments,
  TextField,
} from '@/components/ui';
import { PRIORITY_LABELS } from '@/domain/tasks/types';
import type { useTaskForm } from '@/hooks/useTasks';

export function TaskFields({ form }: { form: ReturnType<typeof useTaskForm> }) {
  const contact = form.field('contactId');
  return (
    <>
      <TextField label="Title" placeholder="What needs doing?" {...form.field('title')} />
      <MemberField label="Assignee" {...form.field('assigneeId')} />
      <DateTimeField label="Due date" dateOnly {...form.field('dueAt')} />
      <Row align="flex-end" gap="xs">
        <Column fill>
          <ContactField label="Contact" placeholder="None" {...contact} />
        </Column>
        {contact.value !== null && (
          <IconButton
            icon="close-circle-outline"
            color="muted"
            label="Remove contact"
            onPress={() => contact.onChange(null)}
          />
        )}
      </Row>
      <Field label="Priority">
        <Segments options={optionsOf(PRIORITY_LABELS)} {...form.field('priority')} />
      </Field>
    </>
  );
}
