import { useState } from 'react';
import type { InferType } from 'yup';

import { taskSchema } from '@/domain/tasks/callables';
import { tasksQuery } from '@/domain/tasks/queries';
import { dueGroupOf } from '@/domain/tasks/rules';
import type { Task } from '@/domain/tasks/types';
import { newId } from '@/services/ids';
import { setTaskDone } from '@/services/tasks';
import { showDone } from '@/services/toast';

import { useAction } from './core/useAction';
import { useConfirmedAction } from './core/useConfirmedAction';
import { useDocument } from './core/useDocument';
import { useNow } from './core/useFormat';
import { useKeptState } from './core/useKeptState';
import { useCount, useList } from './core/useList';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useRequireOnline, useServer } from './core/useServer';
import { useConnection, useSession } from './core/useSession';

export function useTask(taskId: string | undefined) {
  return useDocument('tasks', taskId);
}

export function useTaskList() {
  const { member } = useSession();
  const [onlyMine, setOnlyMine] = useKeptState('tasks.onlyMine', true);
  const [done, setDone] = useKeptState('tasks.done', false);
  const query = tasksQuery({ assigneeId: onlyMine ? member.id : null, done });
  const tasks = useList(query);
  const total = useCount(tasks.hasMore ? query : null, { version: tasks.value });
  const count = tasks.hasMore ? total : tasks.value?.length;
  return { tasks, count, onlyMine, setOnlyMine, done, setDone };
}

/** Returns the function that sorts a task under Overdue, Today or Later, as of now. */
export function useDueGroupOf() {
  const { timezone } = useSession().workspace;
  const now = useNow();
  return (task: Task) => dueGroupOf(task.dueAt, timezone, now);
}

/** Null for anyone but the task's assignee. */
export function useMarkTask(task: Task) {
  const connection = useConnection();
  const requireOnline = useRequireOnline();
  const mark = useAction(async (done: boolean) => {
    requireOnline();
    await setTaskDone(connection, task.id, done);
  });
  if (task.assigneeId !== connection.uid) return null;

  return async (done: boolean) => {
    if (!(await mark.run(done))) return;
    const undo = { label: 'Undo', onPress: () => mark.run(!done) };
    showDone(done ? 'Task done' : 'Task reopened', undo);
  };
}

export function useTaskForm(task: Task | null, contactId?: string) {
  const call = useServer();
  const navigator = useNavigator();
  const { member } = useSession();
  const now = useNow();
  const [taskId] = useState(() => task?.id ?? newId());
  const initial = {
    title: task?.title ?? '',
    assigneeId: task?.assigneeId ?? member.id,
    dueAt: task?.dueAt ?? now,
    contactId: task?.contactId ?? contactId ?? null,
    priority: task?.priority ?? 'normal',
  };

  async function save(fields: InferType<typeof taskSchema>) {
    await call('saveTask', { taskId, ...fields });
    navigator.back();
    showDone(fields.assigneeId === member.id ? 'Task saved' : 'Task assigned');
  }
  return useSchemaForm(taskSchema, initial, save, { followsInitial: task !== null });
}

export function useDeleteTask(task: Task) {
  const call = useServer();
  const navigator = useNavigator();
  return useConfirmedAction(
    {
      title: 'Delete this task?',
      message: task.title,
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    async () => {
      await call('deleteTask', { taskId: task.id });
      navigator.back();
      showDone('Task deleted');
    },
  );
}
