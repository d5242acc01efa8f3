import type { Member } from '@drawerful/contract';

/** The member on whose behalf an operation runs. It is loaded again for every request. */
export interface Actor extends Member {
  businessId: string;
}
