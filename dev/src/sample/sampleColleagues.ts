import type { Cabinet, DefaultFolderName, Invite, MemberAccess } from '@drawerful/contract';
import type { AxiosInstance } from 'axios';
import { type SamplePerson, signUpPerson } from './sampleClient';

interface SampleColleague extends SamplePerson {
  access?: Partial<MemberAccess>;
  folderNames?: DefaultFolderName[];
}

export const SAMPLE_COLLEAGUES: SampleColleague[] = [
  {
    email: 'rosa@larkspur.example',
    displayName: 'Rosa Delgado',
    description: 'office manager: whole cabinet, sensitive papers',
    access: { sensitiveAccess: true },
  },
  {
    email: 'tom@larkspur.example',
    displayName: 'Tom Becker',
    description: 'bookkeeper: AP, AR, Bank and Taxes',
    folderNames: ['AP', 'AR', 'Bank', 'Taxes'],
  },
  {
    email: 'dev@larkspur.example',
    displayName: 'Dev Patel',
    description: 'driver: sends in only',
    access: { allowedDrawerIds: [] },
  },
];

/** Invites each sample colleague and accepts the invite through the API. */
export async function addSampleColleagues(
  serverUrl: string,
  ownerClient: AxiosInstance,
  cabinet: Cabinet,
): Promise<void> {
  const folderIdsByName = new Map(cabinet.folders.map(({ name, id }) => [name, id]));
  for (const colleague of SAMPLE_COLLEAGUES) {
    const { data: invite } = await ownerClient.post<Invite>('/invites', {
      email: colleague.email,
      role: 'member',
      allowedFolderIds: colleague.folderNames?.map((name) => folderIdsByName.get(name)),
      ...colleague.access,
    });
    const client = await signUpPerson(serverUrl, colleague);
    await client.post('/invites/accept', { code: invite.code });
  }
}
