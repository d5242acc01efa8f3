const SEQUENCES_PER_MILLISECOND = 1_000;

let lastSequence = 0;

/** Returns a strictly increasing sort key. It is time-based, so it also increases after a restart. */
export function getNextSequence(): number {
  lastSequence = Math.max(lastSequence + 1, Date.now() * SEQUENCES_PER_MILLISECOND);
  return lastSequence;
}
