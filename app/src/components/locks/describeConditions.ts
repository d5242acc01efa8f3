import type { AccessCondition } from '@drawerful/contract';
import type { LockableItem } from './lockableItem';

const SENSITIVE_ACCESS_REASON = 'No access to sensitive papers';
const SENSITIVE_BASKET_REASON =
  'Marked sensitive, so only its sender and owners see it until filed';

const REASONS: Record<AccessCondition, string> = {
  drawerAllowed: 'Not allowed in this drawer',
  drawerLock: "Not on the drawer's lock",
  folderAllowed: 'Not allowed in this folder',
  folderLock: "Not on the folder's lock",
  folderSensitivity: SENSITIVE_ACCESS_REASON,
  uploadStatus: "The paper hasn't finished uploading",
  documentLock: "Not on the paper's lock",
  documentSensitivity: SENSITIVE_ACCESS_REASON,
  basketHold: 'The paper is held, and they have no access to sensitive papers',
  basketAllowed: 'Sees only their own papers in the Filing Basket',
};

/** Returns the distinct user-facing reasons for `failedConditions`. */
export function describeConditions(
  failedConditions: AccessCondition[],
  { isInBasket }: Pick<LockableItem, 'isInBasket'>,
): string[] {
  const reasons = failedConditions.map((condition) =>
    isInBasket && condition === 'documentSensitivity'
      ? SENSITIVE_BASKET_REASON
      : REASONS[condition],
  );
  return [...new Set(reasons)];
}
