import { auditActionSchema } from '@drawerful/contract';
import { expect, test } from 'vitest';
import { ACTION_GROUPS } from './actionGroups';

test('each audit action is in exactly one group', () => {
  const groupedActions = ACTION_GROUPS.flatMap((group) => group.value);
  expect(groupedActions.sort()).toEqual([...auditActionSchema.options].sort());
});
