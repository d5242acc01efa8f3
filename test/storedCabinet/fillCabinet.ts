import { addMember, createOwner, requireSuccess, uploadDocument } from '../helpers/cabinet';
import { createPng, readHeicFixture } from '../helpers/files';
import { createInvite } from '../helpers/invites';
import { putLock } from '../helpers/locks';
import { putPageLayout, splitOffSecondPage, uploadPdf } from '../helpers/pageTools';
import { createTextScan, waitForReading } from '../helpers/reading';
import { assignReview } from '../helpers/review';
import type { TestServer } from '../helpers/server';

/** Creates a business with each file type and the main kinds of record. */
export async function fillCabinet(server: TestServer) {
  const owner = await createOwner(server, { email: 'owner@example.com', displayName: 'Owner' });
  const member = await addMember(server, owner, {
    email: 'member@example.com',
    displayName: 'Member',
  });
  const invite = await createInvite(owner, 'invitee@example.com');
  const { AP: folderId, HR: sensitiveFolderId } = owner.folderIds;

  const documents = {
    invoice: await uploadPdf(member, ['Invoice for the boiler inspection and two new valves'], {
      name: 'Café invoice 請求書',
      folderId,
      dueDate: '2040-03-01',
    }),
    scan: await uploadDocument(owner, {
      name: 'Scanned notice',
      files: [await createTextScan('The boiler will be delivered to the warehouse on Monday.')],
    }),
    photos: await uploadDocument(owner, {
      name: 'Photos',
      folderId,
      files: [await createPng(), await readHeicFixture()],
    }),
    sensitive: await uploadPdf(owner, ['Employment offer for the position of boiler engineer'], {
      name: 'Offer',
      folderId: sensitiveFolderId,
    }),
    locked: await uploadPdf(owner, ['Lease of the boiler room and the adjoining workshop'], {
      name: 'Lease',
      folderId,
    }),
    split: await uploadPdf(owner, ['Delivery note for copper pipe', 'Delivery note for solder'], {
      name: 'Delivery notes',
      folderId,
    }),
    deleted: await uploadPdf(owner, ['Quote for a replacement boiler'], {
      name: 'Quote',
      folderId,
    }),
  };
  for (const { id } of Object.values(documents)) await waitForReading(server, id);

  const splitPart = await splitOffSecondPage(owner, documents.split);
  await requireSuccess(
    putPageLayout(owner, documents.photos, [], {
      pages: [
        { index: 1, rotation: 90 },
        { index: 0, rotation: 0 },
      ],
    }),
  );
  await requireSuccess(putLock(owner, 'document', documents.locked.id, [owner]));
  await assignReview(owner, documents.invoice.id, member, { note: 'Check the valve count' });
  await requireSuccess(owner.delete(`/documents/${documents.deleted.id}`));
  await requireSuccess(owner.post('/search/recent', { query: 'boiler' }));

  const documentIds: string[] = [...Object.values(documents), splitPart]
    .filter((document) => document !== documents.deleted)
    .map((document) => document.id);
  const memberPaths = [
    '/me',
    '/cabinet',
    '/basket',
    '/review-items',
    '/search?q=boiler',
    '/search?q=cafe',
    '/search/recent',
    `/folders/${folderId}/documents`,
  ];
  const ownerPaths = [...memberPaths, '/members', '/invites', '/activity', '/trash'];
  return { owner, member, invite, documentIds, memberPaths, ownerPaths };
}
