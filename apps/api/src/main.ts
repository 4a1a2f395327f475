import { runCliCommand } from './common/program';
import { readSettings } from './common/settings/settings';
import { serve } from './serve';

runCliCommand(async () => {
  await serve(readSettings(process.env));
  process.exit(0);
});
