function serializeSection(section) {
  if (Array.isArray(section)) {
    return `[\n${section.map((record) => JSON.stringify(record)).join(',\n')}\n]`;
  }
  return serializeEntries(section, JSON.stringify);
}

function serializeEntries(object, serializeValue) {
  const lines = Object.entries(object).map(
    ([key, value]) => `${JSON.stringify(key)}:${serializeValue(value)}`,
  );
  return `{\n${lines.join(',\n')}\n}`;
}

/** Returns the dataset as JSON with one record a line, so that a correction is a small diff. */
export function serializeDataset(dataset) {
  return `${serializeEntries(dataset, serializeSection)}\n`;
}
