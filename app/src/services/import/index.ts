// Loaded with `import()`, which keeps these modules out of the first screen's JavaScript.
export { buildPlan } from './buildPlan';
export { createFolders } from './createFolders';
export { describeDrop, describeImportError } from './importText';
export { pruneImportRecords } from './importProgress';
export { inspectEntries } from './inspectEntries';
export { releasePlan, runImport } from './runImport';
