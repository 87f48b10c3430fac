/** Returns the result of a rejected input: `{error: {code, index, length, ...params}}`. */
export function createFailure(code, index, length, params) {
  return { error: { code, index, length, ...params } };
}
