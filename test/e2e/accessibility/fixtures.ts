import { test as base } from '../fixtures';

/** Selects the server of `business`. It has an AI service, so that the consent sheet exists. */
export const test = base.extend({ server: ({ aiServer }, use) => use(aiServer) });
