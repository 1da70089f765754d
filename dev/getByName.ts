/** Returns `items[name]`, or throws an error that lists the valid values of `parameterName`. */
export function getByName<Item>(
  items: Record<string, Item>,
  name: string,
  parameterName: string,
): Item {
  const item = items[name];
  if (item === undefined) {
    throw new Error(
      `Unknown ${parameterName} "${name}", expected one of: ${Object.keys(items).join(', ')}`,
    );
  }
  return item;
}
