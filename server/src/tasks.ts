import { accountTasks } from './accounts/tasks';
import type { Task } from './jobs/task';
import { pageTasks } from './pages/tasks';

export const tasks: Task[] = [...accountTasks, ...pageTasks];
