import type { IncomingMessage } from 'node:http';
import { fileURLToPath } from 'node:url';
import {
  build,
  createServer,
  mergeConfig,
  type InlineConfig,
  type Plugin,
  type ViteDevServer,
} from 'vite';
import { createBrowserConfig } from '../app/web/vite.config.mjs';
import type { CapturedMessage } from './capturedMessage';

const resolvePath = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

function createConfig(isDevelopment: boolean, overrides: InlineConfig): InlineConfig {
  return mergeConfig(createBrowserConfig(resolvePath('web'), isDevelopment), {
    configFile: false,
    logLevel: 'warn',
    ...overrides,
  });
}

function createSimulatorPlugin(listMessages: () => CapturedMessage[]): Plugin {
  const isDropped = ({ url = '', headers }: IncomingMessage): boolean =>
    /^\/(api|socket\.io)\//.test(url) && Boolean(headers.cookie?.includes('airplaneMode=true'));

  return {
    name: 'device-simulator',
    configureServer({ middlewares, httpServer }) {
      httpServer?.prependListener(
        'upgrade',
        (request: IncomingMessage) => isDropped(request) && request.socket.destroy(),
      );
      middlewares.use((request, _response, next) =>
        isDropped(request) ? request.socket.destroy() : next(),
      );
      middlewares.use('/simulator/messages', (_request, response) => {
        response.setHeader('content-type', 'application/json').end(JSON.stringify(listMessages()));
      });
    },
  };
}

/** Serves the app with the device simulator and hot reload, and forwards API requests to `apiUrl`. */
export async function serveWebApp(
  port: number,
  apiUrl: string,
  listMessages: () => CapturedMessage[],
): Promise<ViteDevServer> {
  const server = await createServer(
    createConfig(true, {
      plugins: [createSimulatorPlugin(listMessages)],
      server: {
        host: '127.0.0.1',
        port,
        proxy: { '/api/': apiUrl, '/health': apiUrl, '/socket.io/': { target: apiUrl, ws: true } },
      },
    }),
  );
  return server.listen();
}

/** Builds the app with the device simulator and without its panel, for browser tests. */
export async function buildWebApp(outputDirectory: string): Promise<void> {
  await build(
    createConfig(false, {
      build: {
        outDir: outputDirectory,
        emptyOutDir: true,
        minify: false,
        reportCompressedSize: false,
        chunkSizeWarningLimit: Infinity,
      },
    }),
  );
}
