import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { findFreePort, startServiceProcess, type ServiceProcess } from './childProcess';

const MAIN_PATH = fileURLToPath(new URL('../server/dist/main.js', import.meta.url));

export type ProductionServer = ServiceProcess & { url: string; port: number };

/** Runs the output of `npm run build` on loopback. Its log and uploads go to `workDirectory`. */
export async function startProductionServer(
  workDirectory: string,
  settings: NodeJS.ProcessEnv & { DATABASE_URL: string; SMTP_URL: string },
): Promise<ProductionServer> {
  const port = Number(settings.PORT) || (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const env = {
    PORT: String(port),
    PUBLIC_URL: url,
    MAIL_FROM: 'Gatefold <no-reply@gatefold.test>',
    SMS_GATEWAY_URL: 'disabled',
    UPLOAD_DIRECTORY: join(workDirectory, 'uploads'),
    ...settings,
  };
  return {
    url,
    port,
    ...(await startServiceProcess([process.execPath, MAIN_PATH], {
      port,
      env,
      logPath: join(workDirectory, `server-${port}.log`),
    })),
  };
}
