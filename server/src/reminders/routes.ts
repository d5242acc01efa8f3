import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';

export const reminderRoutes: Route[] = [
  defineRoute(endpoints.registerPushToken, ({ dependencies, actor, body }) =>
    dependencies.pushSender.register(actor.id, body.token),
  ),
];
