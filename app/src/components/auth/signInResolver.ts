import { logInBodySchema } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';

export const signInResolver = zodResolver(logInBodySchema);
