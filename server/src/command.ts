import type { Dependencies } from './dependencies';

/** An operator's command. `args` are the arguments after its name. */
export type Command = (dependencies: Dependencies, args: string[]) => Promise<void>;

/** Ends a command with exit code 1, printing the message without a stack trace. */
export class CommandError extends Error {}
