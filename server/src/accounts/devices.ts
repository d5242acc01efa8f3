import type { SignedInDevice } from '@drawerful/contract';
import Bowser from 'bowser';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { deletePushTokens } from '../reminders/pushTokens';
import { getIdleCutoff, type Session } from './sessions';
import { sessions } from './tables';

type DeviceDescription = Pick<SignedInDevice, 'name' | 'kind'>;

const UNKNOWN_DEVICE: DeviceDescription = { name: 'Another app or device', kind: 'other' };

function describeUserAgent(userAgent: string | null): DeviceDescription {
  if (!userAgent) return UNKNOWN_DEVICE;
  // React Native sends the default User-Agent of each platform's HTTP library.
  if (/^Drawerful\/.* CFNetwork\//.test(userAgent)) {
    return { name: 'Drawerful on iPhone or iPad', kind: 'phone' };
  }
  if (userAgent.startsWith('okhttp/')) return { name: 'Drawerful on Android', kind: 'phone' };

  const { browser, os, platform } = Bowser.parse(userAgent);
  if (!browser.name || !os.name) return UNKNOWN_DEVICE;
  return {
    name: `${browser.name} on ${os.name}`,
    kind: platform.type === 'mobile' || platform.type === 'tablet' ? 'phone' : 'computer',
  };
}

/** Returns the account's unexpired sessions: `currentSession`, then the most recently used. */
export async function listDevices(
  { database, clock }: Dependencies,
  currentSession: Session,
): Promise<SignedInDevice[]> {
  const rows = await database
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.accountId, currentSession.accountId),
        gt(sessions.lastUsedAt, getIdleCutoff(clock.now())),
      ),
    )
    .orderBy(desc(eq(sessions.id, currentSession.id)), desc(sessions.lastUsedAt), sessions.id);
  return rows.map((row) => ({
    id: row.id,
    ...describeUserAgent(row.userAgent),
    isCurrent: row.id === currentSession.id,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt.toISOString(),
  }));
}

export async function signOutDevice(
  { database }: Dependencies,
  accountId: string,
  sessionId: string,
): Promise<void> {
  const { rowCount } = await database
    .delete(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.accountId, accountId)));
  if (rowCount === 0) throw new ApiError('forbidden');
  await deletePushTokens(database, accountId);
}
