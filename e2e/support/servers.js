const firstPort = Number(process.env.E2E_PORT ?? 4580);

module.exports = {
  /** The export of index.js, with real storage. */
  RELEASE_URL: `http://127.0.0.1:${firstPort}`,
  /** The export of dev/index.js, with stand-ins. */
  SCENARIOS_URL: `http://127.0.0.1:${firstPort + 1}`,
};
