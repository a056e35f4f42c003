const fs = require('node:fs/promises');
const Metro = require('metro');
const postcss = require('postcss');
const tailwindcss = require('tailwindcss');
const config = require('./metro.config');

const HOST = '127.0.0.1';

const STATIC_FILES = {
  '/': ['dev/index.html', 'text/html'],
  '/global.css': ['global.css', 'text/css'],
  '/logo.svg': ['assets/images/logo.svg', 'image/svg+xml'],
  '/sql.wasm': [
    require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
    'application/wasm',
  ],
  '/RedditSans-Regular.ttf': [
    'assets/fonts/RedditSans-Regular.ttf',
    'font/ttf',
  ],
  '/RedditSans-SemiBold.ttf': [
    'assets/fonts/RedditSans-SemiBold.ttf',
    'font/ttf',
  ],
  '/RedditSans-Bold.ttf': ['assets/fonts/RedditSans-Bold.ttf', 'font/ttf'],
};

const compileCss = async (source, filePath) =>
  (await postcss([tailwindcss]).process(source, { from: filePath })).css;

const serveStaticFile = async (request, response, next) => {
  const [urlPath] = request.url.split('?');
  if (!Object.hasOwn(STATIC_FILES, urlPath)) {
    next();
    return;
  }
  const [filePath, contentType] = STATIC_FILES[urlPath];
  try {
    const content = await fs.readFile(filePath);
    response.setHeader('Content-Type', contentType);
    response.end(
      contentType === 'text/css'
        ? await compileCss(content, filePath)
        : content,
    );
  } catch (error) {
    next(error);
  }
};

Metro.runServer(config, {
  host: HOST,
  unstable_extraMiddleware: [serveStaticFile],
}).then(() =>
  console.log(`Memory Porch preview: http://${HOST}:${config.server.port}`),
);
