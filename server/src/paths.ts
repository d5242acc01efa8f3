import { fileURLToPath } from 'node:url';

// Both `src/` and `dist/` are one level below `server/`, so these resolve in source and bundle.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../app/dist/web', import.meta.url));
