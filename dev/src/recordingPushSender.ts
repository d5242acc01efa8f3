import type { PushSender } from '@drawerful/server/src/reminders/pushSender';

interface PushMessage {
  memberId: string;
  title: string;
  body: string;
}

export interface RecordingPushSender extends PushSender {
  /** The messages that `delegate` has accepted, oldest first. */
  messages: PushMessage[];
}

/** Forwards to `delegate`, and records and logs each message that it accepts. */
export function createRecordingPushSender(
  delegate: PushSender,
  logLine: (line: string) => void,
): RecordingPushSender {
  const messages: PushMessage[] = [];
  return {
    messages,
    register: (memberId, token) => delegate.register(memberId, token),
    async send(memberId, title, body, idempotencyKey) {
      await delegate.send(memberId, title, body, idempotencyKey);
      messages.push({ memberId, title, body });
      logLine(`Push to memberId=${memberId}: ${title}: ${body}`);
    },
  };
}
