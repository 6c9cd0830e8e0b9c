const objectIds = new WeakMap<object, number>();
let nextObjectId = 0;

/** Returns a number for the identity of an immutable value that is too large for a query key. */
export function getObjectId(value: object): number {
  const objectId = objectIds.get(value) ?? nextObjectId++;
  objectIds.set(value, objectId);
  return objectId;
}
