import { seedSampleData } from '../../dev/sampleData/seedSampleData';
import { resolveScreenPaths } from './screenPaths';
import { startTestServer } from './testServer';

// A child process that serves the sample data until its parent disconnects.
const server = await startTestServer();
const { community } = await seedSampleData(server);
process.once('disconnect', server.stopServer);
process.send({
  TEST_SERVER_URL: server.url,
  TEST_SCREEN_PATHS: JSON.stringify(await resolveScreenPaths(server.database, community.id)),
});
