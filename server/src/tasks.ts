import { accountTasks } from './accounts/tasks';
import type { Task } from './jobs/task';
import { pageTasks } from './pages/tasks';
import { readingTasks } from './reading/tasks';
import { reminderTasks } from './reminders/tasks';
import { screeningTasks } from './screening/tasks';

export const tasks: Task[] = [
  ...accountTasks,
  ...pageTasks,
  ...readingTasks,
  ...reminderTasks,
  ...screeningTasks,
];
