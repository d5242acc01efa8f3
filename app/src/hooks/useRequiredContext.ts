import { useContext, type Context } from 'react';

/** Returns the value of `context`; throws when no `providerName` is mounted above the caller. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`Component is rendered outside ${providerName}`);
  return value;
}
