const { readFile } = require('node:fs/promises');
const path = require('node:path');
const { pathToFileURL } = require('node:url');

const PROJECT_ROOT = path.dirname(__dirname);

const STATIC_FILES = new Map([
  ['/', './public/index.html'],
  ['/page.css', './public/page.css'],
  ['/renderer.css', './public/renderer.css'],
  ['/systemUi.css', './public/systemUi.css'],
  ['/inter.woff2', '@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2'],
  // sql.js requests this file from the directory of the bundle.
  ['/dev/sql-wasm-browser.wasm', 'sql.js/dist/sql-wasm-browser.wasm'],
]);

const CONTENT_TYPES = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.wasm': 'application/wasm',
  '.woff2': 'font/woff2',
};

/** A debug build and `react-native run-ios` request `/status` to find the bundler. */
function sendStatus(response) {
  response.setHeader('X-React-Native-Project-Root', pathToFileURL(PROJECT_ROOT).pathname);
  response.end('packager-status:running');
}

async function sendFile(response, moduleName) {
  const contents = await readFile(require.resolve(moduleName));
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(moduleName)]);
  response.end(contents);
}

function createPreviewMiddleware(metroMiddleware) {
  return (request, response, next) => {
    const [pathname] = request.url.split('?');
    if (pathname === '/status') sendStatus(response);
    else if (STATIC_FILES.has(pathname)) sendFile(response, STATIC_FILES.get(pathname)).catch(next);
    else metroMiddleware(request, response, next);
  };
}

module.exports = { createPreviewMiddleware };
