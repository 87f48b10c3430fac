const { defineConfig } = require('@playwright/test');

const { getChromiumOptions } = require('./e2e/support/getChromiumOptions');
const { RELEASE_URL, SCENARIOS_URL } = require('./e2e/support/servers');

function createServer(directory, url) {
  const port = Number(new URL(url).port);
  return { command: `npx sirv ${directory} --dev --quiet --host 127.0.0.1 --port ${port}`, port };
}

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: getChromiumOptions(), actionTimeout: 20_000 },
  webServer: [createServer('dist/web', RELEASE_URL), createServer('dev/dist', SCENARIOS_URL)],
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'captureScreenshots.js' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: 'measureScreens.js' },
  ],
});
