/** Returns the entries of `values` that differ from `savedValues` by strict equality. */
export function pickChangedFields<Values extends object>(
  values: Values,
  savedValues: NoInfer<Values>,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => value !== savedValues[name as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
