import { createBackend } from './backend';
import { Log } from './common/log';
import { runProgram } from './common/program';
import { readSettings } from './common/settings/settings';

runProgram(async () => {
  const settings = readSettings(process.env);
  const app = await createBackend({ settings });
  await app.enableShutdownHooks().listen(settings.PORT, settings.HOST);
  app.get(Log).write('info', 'listening', { url: await app.getUrl() });
});
