import type { Task } from '../jobs/task';
import { ocrTask } from './ocrTask';
import { textLayerTask } from './textLayerTask';

export const readingTasks: Task[] = [textLayerTask, ocrTask];
