import { STORAGE_FORMAT_VERSION } from '../../constants/storage';

/** Returns the text to store for one record type. */
export function encodeStoredValue(data) {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Reads stored text as `{status: 'readable', data}`, `{status: 'newerVersion'}` or
 * `{status: 'unparseable'}`.
 */
export function decodeStoredValue(text, recordType) {
  const envelope = parseJson(text);
  if (envelope?.version > STORAGE_FORMAT_VERSION) return { status: 'newerVersion' };
  if (envelope?.version !== STORAGE_FORMAT_VERSION || !recordType.isContainer(envelope.data)) {
    return { status: 'unparseable' };
  }
  return { status: 'readable', data: recordType.keepValid(envelope.data) };
}
