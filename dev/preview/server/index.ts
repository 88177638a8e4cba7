/**
 * Serves the browser preview on PREVIEW_PORT. Metro rebuilds on each page
 * load; with --production, one minified build is made at startup instead.
 */
import {once} from 'node:events';
import path from 'node:path';
import {parseArgs} from 'node:util';

import connect from 'connect';
import {runBuild, runServer} from 'metro';
import serveStatic from 'serve-static';

import {loadPreviewMetroConfig} from './metroConfig';

const LOOPBACK_HOST = '127.0.0.1';
const PUBLIC_DIRECTORY = path.resolve(__dirname, '../public');
const ICON_FONT_DIRECTORY = path.dirname(
  require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
);

const port = Number(process.env.PREVIEW_PORT ?? 8080);
const apiUrl =
  process.env.PUBLIC_URL ?? `http://localhost:${process.env.PORT ?? 8000}`;

function serveText(
  contentType: string,
  text: string,
): connect.SimpleHandleFunction {
  return (_request, response) => {
    response.setHeader('Content-Type', `${contentType}; charset=utf-8`);
    response.end(text);
  };
}

async function serveDevelopmentBundle(app: connect.Server) {
  await runServer(await loadPreviewMetroConfig(port), {
    host: LOOPBACK_HOST,
    unstable_extraMiddleware: [app],
    waitForBundler: true,
  });
}

async function serveProductionBundle(app: connect.Server) {
  const {code, assets = []} = await runBuild(
    await loadPreviewMetroConfig(port),
    {entry: 'dev/preview/index.tsx', platform: 'web', assets: true},
  );
  app.use('/dev/preview/index.bundle', serveText('text/javascript', code));
  for (const asset of assets) {
    app.use(asset.httpServerLocation, serveStatic(asset.fileSystemLocation));
  }
  await once(app.listen(port, LOOPBACK_HOST), 'listening');
}

async function main() {
  const {values} = parseArgs({options: {production: {type: 'boolean'}}});
  const app = connect()
    .use(serveStatic(PUBLIC_DIRECTORY, {extensions: ['html']}))
    .use('/fonts', serveStatic(ICON_FONT_DIRECTORY))
    .use(
      '/config.json',
      serveText('application/json', JSON.stringify({apiUrl})),
    );

  if (values.production) {
    await serveProductionBundle(app);
  } else {
    await serveDevelopmentBundle(app);
  }
  console.log(`App preview:                  http://localhost:${port}`);
  console.log(`API:                          ${apiUrl}`);
  console.log(`Sample barcodes and switches: ${apiUrl}/dev`);
}

void main();
