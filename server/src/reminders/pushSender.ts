export interface PushSender {
  /** Stores a device's `token`. A token belongs to the member who registered it last. */
  register(memberId: string, token: string): Promise<void>;
  /** Rejects if delivery failed. A retry passes the same `idempotencyKey`. */
  send(memberId: string, title: string, body: string, idempotencyKey: string): Promise<void>;
}
