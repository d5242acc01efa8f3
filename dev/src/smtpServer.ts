import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface SmtpServerOptions {
  /** Defaults to an unused port. */
  port?: number;
  onMessage(message: ParsedMail): void;
}

export interface RunningSmtpServer {
  url: string;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that accepts every message and relays none. */
export async function startSmtpServer({
  port = 0,
  onMessage,
}: SmtpServerOptions): Promise<RunningSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, callback) {
      simpleParser(stream).then((message) => {
        onMessage(message);
        callback();
      }, callback);
    },
  });
  // A client that disconnects mid-transaction emits "error", which would end the process.
  smtpServer.on('error', (error) => console.warn(`SMTP server error: ${error.message}`));
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
