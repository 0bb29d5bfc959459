const { fork } = require('node:child_process');
const { join } = require('node:path');

/** The server runs in its own process, outside Jest's React Native environment. */
module.exports = async function startServer() {
  const serverProcess = fork(join(__dirname, '../../../test/support/sampleServerProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = serverProcess;
  const environment = await new Promise((resolve, reject) => {
    serverProcess
      .once('message', resolve)
      .once('exit', code => reject(new Error(`Test server exited with code ${code}`)));
  });
  Object.assign(process.env, environment);
};
