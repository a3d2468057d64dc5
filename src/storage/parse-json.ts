/** Returns undefined unless `text` is valid JSON, which leaves the verdict to the caller's schema. */
export function parseJson(text: unknown): unknown {
  if (typeof text !== 'string') return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
