import { TaskRow } from '@/components/tasks/TaskRow';
import {
  Chip,
  ChipRow,
  Column,
  PagedList,
  Screen,
  SectionHeading,
  Segments,
} from '@/components/ui';
import { SECTIONS } from '@/constants/sections';
import { formatCount } from '@/domain/core/text';
import { DUE_GROUP_LABELS } from '@/domain/tasks/rules';
import type { Task } from '@/domain/tasks/types';
import { useNavigator, useSelected } from '@/hooks/core/useNavigator';
import { useDueGroupOf, useTaskList } from '@/hooks/useTasks';

const WHOSE = [
  { value: true, label: 'Mine' },
  { value: false, label: "Everyone's" },
];

export function TaskListScreen() {
  const { tasks, count, onlyMine, setOnlyMine, done, setDone } = useTaskList();
  const { open } = useNavigator();
  const dueGroupOf = useDueGroupOf();
  const selectedId = useSelected('TaskForm')?.taskId;
  const add = () => open('TaskForm', {});

  function renderRow(task: Task, previous: Task | undefined) {
    const group = dueGroupOf(task);
    const startsGroup = !done && (!previous || dueGroupOf(previous) !== group);
    return (
      <Column gap="xs">
        {startsGroup && <SectionHeading title={DUE_GROUP_LABELS[group]} />}
        <TaskRow
          task={task}
          showsAssignee={!onlyMine}
          selected={task.id === selectedId}
          onPress={() => open('TaskForm', { taskId: task.id })}
        />
      </Column>
    );
  }

  return (
    <Screen
      title="Tasks"
      subtitle={count === undefined ? null : `${formatCount(count)} ${done ? 'done' : 'to do'}`}
      toolbar={
        <>
          <Segments options={WHOSE} value={onlyMine} onChange={setOnlyMine} />
          <ChipRow>
            <Chip label="To do" tone="blue" selected={!done} onPress={() => setDone(false)} />
            <Chip label="Done" tone="green" selected={done} onPress={() => setDone(true)} />
          </ChipRow>
        </>
      }
      create={{ label: 'New task', onPress: add }}
    >
      <PagedList
        list={tasks}
        renderRow={renderRow}
        empty={{
          icon: SECTIONS.tasks.icon,
          title: done ? 'Nothing is done yet' : 'Nothing to do',
          text: done
            ? 'Mark a task done and it moves here.'
            : 'Note a follow-up for yourself, or give one to a teammate.',
          action: !done && { label: 'New task', onPress: add },
        }}
      />
    </Screen>
  );
}
