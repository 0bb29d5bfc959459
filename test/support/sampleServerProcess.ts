import { seedSampleData } from '../../dev/sampleData/seedSampleData';
import { startTestServer } from './testServer';

// A child process that serves the sample data until its parent disconnects.
const server = await startTestServer();
await seedSampleData(server);
process.once('disconnect', server.stopServer);
process.send(server.url);
