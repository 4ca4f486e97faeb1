import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import sirv from 'sirv';
import type {InlineConfig, PreviewServer, ViteDevServer} from 'vite';
import {BRIDGE_ROUTE, FILES_ROUTE} from '../bridgeProtocol';
import {closeAllStreams} from './bridgeMethods';
import {createBridgeMiddleware} from './bridgeMiddleware';

const HOST = '127.0.0.1';

export type RunningPreview = {url: string; close(): Promise<void>};

function createViteConfig(rootDirectory: string): InlineConfig {
  mkdirSync(rootDirectory, {recursive: true});
  const addRoutes = ({middlewares}: ViteDevServer | PreviewServer): void => {
    middlewares.use(BRIDGE_ROUTE, createBridgeMiddleware(rootDirectory));
    middlewares.use(FILES_ROUTE, sirv(rootDirectory, {dev: true}));
  };
  return {
    configFile: join(__dirname, '../vite.config.mjs'),
    logLevel: 'error',
    appType: 'mpa',
    plugins: [
      {
        name: 'desktop-bridge',
        configureServer: addRoutes,
        configurePreviewServer: addRoutes,
      },
    ],
  };
}

function toRunningPreview(
  server: ViteDevServer | PreviewServer,
): RunningPreview {
  return {
    url: String(server.resolvedUrls?.local[0]),
    async close() {
      await server.close();
      await closeAllStreams();
    },
  };
}

/** Serves the source with reloading. `rootDirectory` holds one data directory per workspace. */
export async function startDevelopmentServer(
  rootDirectory: string,
  port: number,
): Promise<RunningPreview> {
  const {createServer} = await import('vite');
  const server = await createServer({
    ...createViteConfig(rootDirectory),
    server: {host: HOST, port},
  });
  return toRunningPreview(await server.listen());
}

/** Bundles once and serves the bundle on a free port, for scripts that load many pages. */
export async function startBundleServer(
  rootDirectory: string,
): Promise<RunningPreview> {
  const {build, preview} = await import('vite');
  const config = {
    ...createViteConfig(rootDirectory),
    build: {outDir: join(rootDirectory, '.bundle'), emptyOutDir: true},
  };
  await build(config);
  return toRunningPreview(
    await preview({...config, preview: {host: HOST, port: 0}}),
  );
}
