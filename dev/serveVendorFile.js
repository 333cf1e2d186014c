const fs = require('node:fs');
const path = require('node:path');

const VENDOR_MODULES = [
  '@tesseract.js-data/jpn/4.0.0_best_int/jpn.traineddata.gz',
  'sql.js/dist/sql-wasm-browser.wasm',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js/dist/worker.min.js',
];

const CONTENT_TYPES = {
  '.gz': 'application/gzip',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

/**
 * Serves each of VENDOR_MODULES at `/vendor/<file name>`, so that the preview needs no CDN.
 *
 * @param {import('node:http').IncomingMessage} request
 * @param {import('node:http').ServerResponse} response
 * @param {() => void} next
 * @returns {void}
 */
function serveVendorFile(request, response, next) {
  const moduleName = VENDOR_MODULES.find(
    name => request.url === `/vendor/${path.basename(name)}`,
  );
  if (!moduleName) {
    next();
    return;
  }
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(moduleName)]);
  fs.createReadStream(require.resolve(moduleName)).pipe(response);
}

module.exports = {serveVendorFile};
