/** Returns whether any field of `changes` differs from that of `row`, compared as JSON. */
export function hasChanges<Row extends object>(row: Row, changes: Partial<Row>): boolean {
  const keys = Object.keys(changes) as (keyof Row)[];
  return keys.some((key) => JSON.stringify(row[key]) !== JSON.stringify(changes[key]));
}
