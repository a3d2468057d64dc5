/** Returns undefined unless `text` is valid JSON, so that the caller's schema handles the failure. */
export function parseJson(text: unknown): unknown {
  if (typeof text !== 'string') return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
