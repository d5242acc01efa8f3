import type { AuditAction, AuditEvent } from '@drawerful/contract';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';

export interface EventDescription {
  icon: IconName;
  tone: Tone;
  /** Completes a sentence that starts with the actor's name. */
  phrase: string;
  details?: string[];
}

/** `documentLabel` names the event's document. Without it, the phrase uses a pronoun. */
export type EventDescribers = Record<
  AuditAction,
  (event: AuditEvent, documentLabel?: string) => EventDescription
>;
