const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { brotliCompressSync } = require('node:zlib');

/**
 * Writes a `.br` file beside each script and style sheet of a web export. Brotli's highest quality,
 * Node's default, takes seconds, so the server cannot apply it to each response.
 */
module.exports = function precompressBundles(exportDirectory) {
  const bundleDirectory = path.join(exportDirectory, '_expo');
  const names = readdirSync(bundleDirectory, { recursive: true });
  for (const name of names.filter((name) => /\.(js|css)$/.test(name))) {
    const file = path.join(bundleDirectory, name);
    writeFileSync(`${file}.br`, brotliCompressSync(readFileSync(file)));
  }
};
