export type TaskRoutes = {
  TaskForm: { taskId?: string; contactId?: string };
};
