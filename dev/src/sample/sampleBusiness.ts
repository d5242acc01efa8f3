import { randomUUID } from 'node:crypto';
import type { Cabinet, CreateDocumentBody } from '@drawerful/contract';
import { accounts } from '@drawerful/server/src/accounts/tables';
import type { Database } from '@drawerful/server/src/db/types';
import type { AxiosInstance } from 'axios';
import { eq } from 'drizzle-orm';
import { formatCalendarDate, SAMPLE_BUSINESS_NAME } from './paperContent';
import { renderPaperPdf, renderPaperScan } from './renderPaper';
import { assignSamplePaper } from './sampleAssignments';
import { signUpPerson, uploadPages, type SamplePerson } from './sampleClient';
import { addSampleColleagues, SAMPLE_COLLEAGUES } from './sampleColleagues';
import { SAMPLE_PAPERS, type SamplePaper } from './samplePapers';

const SAMPLE_OWNER: SamplePerson = {
  email: 'maya@larkspur.example',
  displayName: 'Maya Lindqvist',
  description: 'owner',
};
export const SAMPLE_PEOPLE = [SAMPLE_OWNER, ...SAMPLE_COLLEAGUES];

async function uploadPaper(
  client: AxiosInstance,
  cabinet: Cabinet,
  paper: SamplePaper,
): Promise<void> {
  const files = await Promise.all(
    paper.pages.map(paper.source === 'scan' ? renderPaperScan : renderPaperPdf),
  );
  const body: CreateDocumentBody = {
    id: randomUUID(),
    folderId: cabinet.folders.find((folder) => folder.name === paper.folderName)?.id ?? null,
    source: paper.source,
    fileCount: files.length,
    name: paper.name,
    paperDate: formatCalendarDate(-paper.ageInDays),
    dueDate: paper.dueInDays === undefined ? null : formatCalendarDate(paper.dueInDays),
    expiryDate: paper.expiresInDays === undefined ? null : formatCalendarDate(paper.expiresInDays),
  };
  await client.post('/documents', body);
  await uploadPages(client, body.id, files);
  await assignSamplePaper(client, { id: body.id, name: paper.name });
}

/** Creates the sample business through the API, unless its owner already has an account. */
export async function ensureSampleBusiness(serverUrl: string, database: Database): Promise<void> {
  if ((await database.$count(accounts, eq(accounts.email, SAMPLE_OWNER.email))) > 0) {
    return;
  }
  const ownerClient = await signUpPerson(serverUrl, SAMPLE_OWNER);
  await ownerClient.post('/businesses', { name: SAMPLE_BUSINESS_NAME });
  const { data: cabinet } = await ownerClient.get<Cabinet>('/cabinet');
  await addSampleColleagues(serverUrl, ownerClient, cabinet);
  for (const paper of SAMPLE_PAPERS) {
    await uploadPaper(ownerClient, cabinet, paper);
  }
}
