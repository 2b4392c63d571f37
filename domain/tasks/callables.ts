import { object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import {
  choiceField,
  idField,
  instantField,
  lineField,
  optionalIdField,
} from '@/domain/core/fields';

import { MAX_TASK_TITLE_LENGTH, PRIORITIES } from './types';

export const taskSchema = object({
  title: lineField(MAX_TASK_TITLE_LENGTH).required('Add a title'),
  assigneeId: idField('Choose a member'),
  dueAt: instantField('Choose a due date'),
  contactId: optionalIdField(),
  priority: choiceField(PRIORITIES).default('normal'),
});

export const taskCallables = {
  /** Creates, edits or reassigns a task. Its assignee marks it done without the server. */
  saveTask: { access: 'member', input: taskSchema.shape({ taskId: idField() }), output: returns() },
  deleteTask: { access: 'member', input: object({ taskId: idField() }), output: returns() },
} as const satisfies CallableList;
