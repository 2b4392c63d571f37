import { StyleSheet } from 'react-native';

import { Card, Checkbox, Text, TitleRow, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import type { Task } from '@/domain/tasks/types';
import { useMarkTask } from '@/hooks/useTasks';

import { priorityPill, TaskFacts } from './TaskFacts';

interface Props {
  task: Task;
  showsAssignee: boolean;
  selected: boolean;
  onPress: () => void;
}

export function TaskRow({ task, showsAssignee, selected, onPress }: Props) {
  const mark = useMarkTask(task);
  return (
    <Card selected={selected} style={styles.card}>
      <Checkbox
        label={`Done: ${task.title}`}
        value={task.done}
        disabled={!mark}
        onChange={(done) => mark?.(done)}
      />
      <Touchable aria-selected={selected} onPress={onPress} style={styles.body}>
        <TitleRow status={priorityPill(task)}>
          <Text
            variant="strong"
            color={task.done ? 'muted' : 'text'}
            numberOfLines={3}
            style={task.done && styles.struck}
          >
            {task.title}
          </Text>
        </TitleRow>
        <TaskFacts task={task} showsAssignee={showsAssignee} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 2, padding: space.xs },
  body: { flex: 1, gap: space.xs + 2, paddingVertical: space.sm + 3, paddingRight: space.sm + 2 },
  struck: { textDecorationLine: 'line-through' },
});
