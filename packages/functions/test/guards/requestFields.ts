/** Returns `{ path, value }` for every field and array element of `request`, at any depth. Paths are dotted. */
export function listFields(request) {
  if (typeof request !== 'object' || request === null) return [];
  return Object.entries(request).flatMap(([key, value]) => [
    { path: key, value },
    ...listFields(value).map((field) => ({ ...field, path: `${key}.${field.path}` })),
  ]);
}

/** Returns a copy of `request` with `value` at the dotted `path`. */
export function replaceField(request, path, value) {
  const copy = structuredClone(request);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[keys.at(-1)] = value;
  return copy;
}
