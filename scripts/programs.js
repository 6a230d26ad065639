const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

/** The full path of the first of these programs that is on PATH. */
function findProgram(...names) {
    const folders = (process.env.PATH ?? '').split(delimiter);
    return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** Undefined means the copy that Playwright installs. */
function findChromium() {
    return process.env.CHROMIUM ?? findProgram('chromium', 'chromium-browser', 'google-chrome');
}

module.exports = { findChromium, findProgram };
