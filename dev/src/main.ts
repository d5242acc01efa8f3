import { createDependencies } from '@drawerful/server/src/dependencies';
import { startServer } from '@drawerful/server/src/server';
import { parseSettings } from '@drawerful/server/src/settings';
import getPort from 'get-port';
import { startAiStandIn } from './ai/aiStandIn';
import { prepareDevDatabase } from './devDatabase';
import { loadDevState } from './devState';
import { printMail } from './printMail';
import { createRecordingPushSender } from './recordingPushSender';
import { ensureSampleBusiness, SAMPLE_PEOPLE } from './sample/sampleBusiness';
import { SAMPLE_PASSWORD } from './sample/sampleClient';
import { startSmtpServer } from './smtpServer';
import { startWebServer } from './webServer';

const PREFERRED_PORT = 3000;

function exitWithDatabaseHelp(error: Error): never {
  const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
  console.error(
    `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL=postgresql://user:password@localhost/drawerful_dev for a user who may create databases.`,
  );
  process.exit(1);
}

const databaseUrl = await prepareDevDatabase().catch(exitWithDatabaseHelp);
const port = Number(process.env.PORT) || (await getPort({ port: PREFERRED_PORT }));
const smtpServer = await startSmtpServer({ onMessage: printMail });
const aiStandIn = process.env.AI_BASE_URL ? undefined : await startAiStandIn();
const settings = parseSettings({
  ...loadDevState(databaseUrl),
  PUBLIC_URL: `http://localhost:${port}`,
  MAIL_FROM: 'Drawerful <papers@drawerful.example>',
  LOG_LEVEL: 'warn',
  ...process.env,
  ...(aiStandIn && { AI_BASE_URL: aiStandIn.baseUrl, AI_MODEL: 'stand-in' }),
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpServer.url,
  // Vite listens on the public port and proxies to the API.
  PORT: '0',
});
const dependencies = createDependencies(settings);
const pushSender = createRecordingPushSender(dependencies.pushSender, console.log);
const apiServer = await startServer({ ...dependencies, pushSender });
await ensureSampleBusiness(apiServer.url, dependencies.database);
const webServer = await startWebServer({ host: settings.host, port, apiUrl: apiServer.url });

console.log(`
Drawerful is running.

  Browser client  ${settings.publicUrl}/app/
  Phone preview   ${settings.publicUrl}/preview

Sample logins, each with the password ${SAMPLE_PASSWORD}

${SAMPLE_PEOPLE.map(({ email, description }) => `  ${email.padEnd(24)}${description}`).join('\n')}

Mail is printed here. Files are stored in ${settings.dataDirectory}
`);

await new Promise((resolve) => process.on('SIGINT', resolve));
await webServer.close();
await apiServer.close();
await smtpServer.close();
await aiStandIn?.close();
// The AI stand-in's OCR worker thread would keep the process alive.
process.exit();
