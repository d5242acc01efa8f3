import pluralize from 'pluralize';
import { CommandError } from '../command';
import type { Dependencies } from '../dependencies';
import { requireCurrentKey } from '../storage/keyCheck';
import { prepareExistingDatabase } from './prepareDatabase';
import { listAffectedDocuments, type AffectedDocument } from './queries';
import { repairFile } from './repairFile';
import { verifyFiles, type FileProblem } from './verifyFiles';

const REPAIR_OPTION = '--mend';

function formatDocument(document: AffectedDocument): string {
  const { id, name, businessName, drawerName, folderName } = document;
  const containerNames = folderName === null ? ['Filing Basket'] : [drawerName, folderName];
  // JSON escapes the control characters that a terminal would interpret.
  return `${JSON.stringify([businessName, ...containerNames, name].join(' / '))} (${id})`;
}

async function printProblem({ database }: Dependencies, problem: FileProblem): Promise<void> {
  const subject = problem.kind === 'text' ? 'text of' : problem.kind;
  console.log(`The ${subject} ${problem.location.key} is ${problem.condition}.`);
  for (const document of await listAffectedDocuments(database, problem.file.id)) {
    console.log(`  Paper: ${formatDocument(document)}`);
  }
}

/** Throws `CommandError` if a file is still missing or damaged at the end. */
export async function runVerifyCommand(dependencies: Dependencies, args: string[]): Promise<void> {
  if (args.some((argument) => argument !== REPAIR_OPTION)) {
    throw new CommandError(`Usage: npm run verify [-- ${REPAIR_OPTION}]`);
  }
  const shouldRepair = args.includes(REPAIR_OPTION);
  await prepareExistingDatabase(dependencies);
  await requireCurrentKey(dependencies.database, dependencies.settings.encryptionKey);

  let fileCount = 0;
  let problemCount = 0;
  let repairedCount = 0;
  for await (const problems of verifyFiles(dependencies)) {
    fileCount += 1;
    for (const problem of problems) {
      problemCount += 1;
      await printProblem(dependencies, problem);
      if (!shouldRepair) continue;
      const { isRepaired, message } = await repairFile(dependencies, problem);
      console.log(`  ${isRepaired ? 'Mended' : 'Not mended'}: ${message}.`);
      if (isRepaired) repairedCount += 1;
    }
  }

  console.log(
    `Checked ${pluralize('original', fileCount, true)} with previews: ` +
      `${pluralize('problem', problemCount, true)}, ${repairedCount} mended.`,
  );
  if (repairedCount < problemCount) {
    const advice = shouldRepair
      ? 'Set BACKUP_DIR to another copy of the backups and run this again.'
      : `Run \`npm run verify -- ${REPAIR_OPTION}\` to mend them from BACKUP_DIR.`;
    throw new CommandError(`Some files are missing or damaged. ${advice}`);
  }
}
