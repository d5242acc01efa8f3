import type { CreateReviewItemBody, Member } from '@drawerful/contract';
import type { AxiosInstance } from 'axios';

interface SampleAssignment {
  /** Part of the paper's name. */
  paperName: string;
  email: string;
  /** With a note, the paper is assigned for review. Without one, its due or expiry item is. */
  note?: string;
}

const SAMPLE_ASSIGNMENTS: SampleAssignment[] = [
  { paperName: 'invoice 5520931', email: 'tom@larkspur.example' },
  { paperName: 'Oversize load permit', email: 'rosa@larkspur.example' },
  {
    paperName: 'Riverbend Credit Union statement',
    email: 'tom@larkspur.example',
    note: 'Please reconcile this before month end.',
  },
  {
    paperName: 'Dev Patel offer letter',
    email: 'rosa@larkspur.example',
    note: 'Check the start date against payroll.',
  },
  {
    paperName: 'Fernhill Nursery invoice',
    email: 'maya@larkspur.example',
    note: 'Call Fernhill if this is still unpaid.',
  },
];

/** Applies the sample assignment that matches `document`, if there is one. */
export async function assignSamplePaper(
  ownerClient: AxiosInstance,
  document: { id: string; name: string },
): Promise<void> {
  const assignment = SAMPLE_ASSIGNMENTS.find(({ paperName }) => document.name.includes(paperName));
  if (!assignment) return;
  const { email, note } = assignment;
  const { data: team } = await ownerClient.get<{ items: Member[] }>('/members');
  const assigneeId = team.items.find((member) => member.email === email)?.id;
  if (!assigneeId) throw new Error(`No member has email=${email}`);

  if (note) {
    const body: CreateReviewItemBody = { assigneeId, note };
    await ownerClient.post(`/documents/${document.id}/review-items`, body);
  } else {
    await ownerClient.patch(`/documents/${document.id}`, { assigneeId });
  }
}
