const which = require('which');

// The headless shell comes first: it starts no browser interface, which makes it much lighter.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

function findChromium() {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
    Boolean,
  );
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on the PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

/** Returns Playwright's launch options for CHROMIUM_PATH, or else for the Chromium on the PATH. */
function getChromiumOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: ['--disable-quic', '--disable-lcd-text', '--font-render-hinting=none'],
  };
}

module.exports = { getChromiumOptions };
