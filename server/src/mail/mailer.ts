import type { Settings } from '../settings';
import { renderHtml, renderText, type MailContent } from './layout';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage extends MailContent {
  to: string;
  subject: string;
  /** The Message-ID header, with angle brackets. Defaults to a random one. */
  messageId?: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted `message`. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  return {
    async sendMail({ to, subject, messageId, ...content }) {
      // Loaded on first use, to keep the idle process small.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({
        from: mailFrom,
        to,
        subject,
        messageId,
        text: renderText(content),
        html: renderHtml(content),
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
