import { runBackupCommand, runRestoreCommand } from './backup/commands';
import { CommandError, type Command } from './command';
import { closeDependencies, createDependencies } from './dependencies';
import { parseSettings, SettingError } from './settings';
import { checkS3Bucket } from './storage/createObjectStore';
import { runRotateKeyCommand } from './verification/rotateKeyCommand';
import { runVerifyCommand } from './verification/verifyCommand';

const COMMANDS = new Map<string, Command>([
  ['backup', runBackupCommand],
  ['restore', runRestoreCommand],
  ['verify', runVerifyCommand],
  ['rotate-key', runRotateKeyCommand],
]);

async function runCommand([commandName = '', ...args]: string[]): Promise<void> {
  const command = COMMANDS.get(commandName);
  if (!command) throw new CommandError(`Expected a command: ${[...COMMANDS.keys()].join(', ')}.`);
  const dependencies = createDependencies(parseSettings(process.env));
  try {
    await checkS3Bucket(dependencies.settings);
    await command(dependencies, args);
  } finally {
    await closeDependencies(dependencies);
  }
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof CommandError || error instanceof SettingError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
