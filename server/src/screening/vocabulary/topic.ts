/** The terms of one kind of personal paper. Each list starts with English; terms are singular. */
export interface PersonalTopic {
  /** One of these makes a page or a name personal. */
  conclusiveTerms: string[];
  /** These also occur on ordinary papers, so a page needs several. */
  supportingTerms: string[];
  /** These are conclusive in a document's name only. */
  nameTerms: string[];
}
