/** Returns the members of `fields` that differ from `row`, or null if none does. */
export function getChangedFields<Fields extends object>(
  row: Fields,
  fields: Partial<Fields>,
): Partial<Fields> | null {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(row[name as keyof Fields]),
  );
  return changedEntries.length > 0 ? (Object.fromEntries(changedEntries) as Partial<Fields>) : null;
}
