import { updateDocumentBodySchema } from '@drawerful/contract';

export const draftFieldsSchema = updateDocumentBodySchema
  .pick({ name: true, folderId: true, sensitive: true, dueDate: true, expiryDate: true })
  .required()
  .extend({ assigneeId: updateDocumentBodySchema.shape.assigneeId });
