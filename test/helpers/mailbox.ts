import type { ParsedMail } from 'mailparser';

/** The messages that the test SMTP server has accepted, oldest first. */
export class Mailbox {
  readonly messages: ParsedMail[] = [];

  listMessages(email: string) {
    return this.messages.filter(({ to }) => [to].flat().some((header) => header?.text === email));
  }

  getLatestMessage(email: string) {
    const message = this.listMessages(email).at(-1);
    if (!message) {
      throw new Error(`No message was sent to email=${email}`);
    }
    return message;
  }

  getLatestLink(email: string) {
    return new URL(this.getLatestMessage(email).text?.match(/^https?:\S+$/m)?.[0] ?? '');
  }

  getLatestCode(email: string) {
    return this.getLatestLink(email).searchParams.get('code') ?? '';
  }
}
