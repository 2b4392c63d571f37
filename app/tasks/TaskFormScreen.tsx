import { TaskCard } from '@/components/tasks/TaskCard';
import { TaskFields } from '@/components/tasks/TaskFields';
import {
  Banner,
  FormScreen,
  IconButton,
  LoadedScreen,
  Screen,
  ScrollBody,
  SectionHeading,
} from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { mayEditTask } from '@/domain/tasks/rules';
import type { Task } from '@/domain/tasks/types';
import { useSession } from '@/hooks/core/useSession';
import { useDeleteTask, useTask, useTaskForm } from '@/hooks/useTasks';

function NewTask({ contactId }: { contactId?: string }) {
  const form = useTaskForm(null, contactId);
  return (
    <FormScreen title="New task" form={form} saveLabel="Save task">
      <TaskFields form={form} />
    </FormScreen>
  );
}

function EditableTask({ task }: { task: Task }) {
  const form = useTaskForm(task);
  const remove = useDeleteTask(task);
  return (
    <FormScreen
      title="Task"
      actions={
        <IconButton icon="trash-outline" color="danger" label="Delete task" onPress={remove.run} />
      }
      form={form}
      saveLabel="Save task"
      saveDisabled={!form.isDirty}
    >
      <TaskCard task={task} />
      <SectionHeading title="Edit" />
      <TaskFields form={form} />
    </FormScreen>
  );
}

function TeammatesTask({ task }: { task: Task }) {
  return (
    <Screen title="Task">
      <ScrollBody>
        <TaskCard task={task} />
        <Banner
          tone="grey"
          icon="lock-closed-outline"
          text="Only its assignee, its author or the Owner can change this task."
        />
      </ScrollBody>
    </Screen>
  );
}

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const { taskId, contactId } = route.params;
  const { member } = useSession();
  const source = useTask(taskId);
  if (!taskId) return <NewTask contactId={contactId} />;
  return (
    <LoadedScreen title="Task" noun="task" source={source}>
      {(task) =>
        mayEditTask(task, member) ? <EditableTask task={task} /> : <TeammatesTask task={task} />
      }
    </LoadedScreen>
  );
}
