import { updateDocumentBodySchema } from '@drawerful/contract';
import type * as z from 'zod';

export const filingSchema = updateDocumentBodySchema
  .pick({ name: true, folderId: true, sensitive: true })
  .required();
export type FilingValues = z.infer<typeof filingSchema>;

export interface SuggestionState {
  isLoading: boolean;
  name: string | null;
  folderId: string | null;
}

export const FOLDER_REQUIRED_MESSAGE = 'Choose a folder to file this in.';
