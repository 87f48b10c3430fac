const which = require('which');

/** Returns Playwright's launch options for CHROMIUM_PATH, or else for `chromium` on the PATH. */
function getChromiumOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-quic', '--disable-lcd-text', '--font-render-hinting=none'],
  };
}

module.exports = { getChromiumOptions };
