import { once } from 'node:events';

import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import Metro from 'metro';

const SERVER_PATHS = ['/admin', '/api', '/e2e', '/files', '/password-reset', '/static'];

interface PreviewOptions {
  port: number;
  serverUrl: string;
  isDevelopmentBuild: boolean;
}

/** Serves the preview, and proxies the Django server on the same origin. */
export async function startPreviewServer({
  port,
  serverUrl,
  isDevelopmentBuild,
}: PreviewOptions): Promise<void> {
  const config = await Metro.loadConfig({ config: require.resolve('../metro.config.js') });
  const metro = await Metro.createConnectMiddleware(config, { watch: isDevelopmentBuild });
  const proxy = createProxyMiddleware({ target: serverUrl, pathFilter: SERVER_PATHS });
  const bundlePath = `/dev/index.web.bundle?platform=web&minify=false&dev=${isDevelopmentBuild}`;

  const server = express()
    .use(proxy, express.static('dev/public'))
    .use('/pdfjs', express.static('node_modules/pdfjs-dist/build'))
    .get('/app.js', (_request, response) => response.redirect(bundlePath))
    .use(metro.middleware)
    .listen(port, '127.0.0.1')
    .on('upgrade', proxy.upgrade);
  await once(server, 'listening');
}
