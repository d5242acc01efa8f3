import { accountTasks } from './accounts/tasks';
import { backupTasks } from './backup/tasks';
import type { Task } from './jobs/task';
import { pageTasks } from './pages/tasks';
import { readingTasks } from './reading/tasks';
import { reminderTasks } from './reminders/tasks';
import { screeningTasks } from './screening/tasks';
import { reindexDocumentsTask } from './search/reindexing';

export const tasks: Task[] = [
  ...accountTasks,
  ...backupTasks,
  ...pageTasks,
  ...readingTasks,
  ...reminderTasks,
  ...screeningTasks,
  reindexDocumentsTask,
];
