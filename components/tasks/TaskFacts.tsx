import { StyleSheet } from 'react-native';

import { Detail, Row, type PillProps } from '@/components/ui';
import { SECTIONS } from '@/constants/sections';
import { space } from '@/constants/theme';
import { PRIORITY_LABELS, type Task } from '@/domain/tasks/types';
import { useFormat } from '@/hooks/core/useFormat';
import { useMemberName } from '@/hooks/useMembers';
import { useDueGroupOf } from '@/hooks/useTasks';

/** Normal goes without a pill, so that the others stand out. */
export function priorityPill({ priority, done }: Task): PillProps | null {
  if (done || priority === 'normal') return null;
  return { label: PRIORITY_LABELS[priority], tone: priority === 'high' ? 'amber' : 'grey' };
}

export function TaskFacts({ task, showsAssignee }: { task: Task; showsAssignee: boolean }) {
  const format = useFormat();
  const dueGroupOf = useDueGroupOf();
  const assigneeName = useMemberName(showsAssignee ? task.assigneeId : null);
  const isLate = !task.done && dueGroupOf(task) === 'overdue';
  return (
    <Row wrap style={styles.facts}>
      <Detail
        icon="calendar-outline"
        text={format.nearDay(task.dueAt)}
        color={isLate ? 'danger' : undefined}
      />
      {task.contactName ? <Detail icon="person-outline" text={task.contactName} /> : null}
      {assigneeName ? <Detail icon="arrow-redo-outline" text={`For ${assigneeName}`} /> : null}
      {task.sequenceName ? (
        <Detail icon={SECTIONS.sequences.icon} text={task.sequenceName} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { columnGap: space.md, rowGap: space.xs },
});
