import dataset from '../../assets/dataset.json';

/** Resolves to whether the bundled dataset has `expectedChecksum`, a SHA-256 in hexadecimal. */
export async function isDatasetIntact(expectedChecksum, computeSha256) {
  return (await computeSha256(JSON.stringify(dataset))) === expectedChecksum;
}
