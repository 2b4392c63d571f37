import { Button, Card, Column, Row, Text, TitleRow } from '@/components/ui';
import type { Task } from '@/domain/tasks/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useMemberName } from '@/hooks/useMembers';
import { useMarkTask } from '@/hooks/useTasks';

import { priorityPill, TaskFacts } from './TaskFacts';

/** A task as it is saved, with the steps for getting it done. */
export function TaskCard({ task }: { task: Task }) {
  const { contactId, done } = task;
  const { open } = useNavigator();
  const mark = useMarkTask(task);
  const authorName = useMemberName(task.authorId);
  const author = task.sequenceName === null ? authorName : 'a sequence';
  return (
    <Card>
      <Column gap="none">
        <TitleRow status={done ? { label: 'Done', tone: 'green' } : priorityPill(task)}>
          <Text variant="heading">{task.title}</Text>
        </TitleRow>
        {author ? (
          <Text variant="small" color="muted">
            Added by {author}
          </Text>
        ) : null}
      </Column>
      <TaskFacts task={task} showsAssignee />
      {(mark !== null || contactId !== null) && (
        <Row wrap>
          {mark && (
            <Button
              kind="secondary"
              icon={done ? 'arrow-undo-outline' : 'checkmark'}
              label={done ? 'Reopen' : 'Mark done'}
              onPress={() => mark(!done)}
              compact
              fill
            />
          )}
          {contactId !== null && (
            <Button
              kind="secondary"
              icon="person-outline"
              label="Open contact"
              onPress={() => open('ContactDetail', { contactId })}
              compact
              fill
            />
          )}
        </Row>
      )}
    </Card>
  );
}
