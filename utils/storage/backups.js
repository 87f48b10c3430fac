function getBackupKey(key, index) {
  return `${key}.backup.${index}`;
}

async function readBackups(storage, key) {
  const backups = [];
  let text = await storage.getItem(getBackupKey(key, 0));
  while (text !== null) {
    backups.push(text);
    text = await storage.getItem(getBackupKey(key, backups.length));
  }
  return backups;
}

/** Copies the unparseable `text` of `key` to the next free backup key, unless it is there already. */
export async function addBackup(storage, key, text) {
  const backups = await readBackups(storage, key);
  if (!backups.includes(text)) await storage.setItem(getBackupKey(key, backups.length), text);
}

/** Removes every backup of `key`, last first, so that an interrupted removal leaves no gap. */
export async function removeBackups(storage, key) {
  const backups = await readBackups(storage, key);
  for (let index = backups.length - 1; index >= 0; index -= 1) {
    await storage.removeItem(getBackupKey(key, index));
  }
}
