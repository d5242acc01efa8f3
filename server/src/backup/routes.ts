import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { getBackupStatus } from './state';

export const backupRoutes: Route[] = [
  defineRoute(endpoints.getBackupStatus, ({ dependencies }) => getBackupStatus(dependencies)),
];
