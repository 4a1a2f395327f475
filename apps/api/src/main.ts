import { runMain } from './common/program';
import { readSettings } from './common/settings/settings';
import { serve } from './serve';

runMain(async () => {
  await serve(readSettings(process.env));
  process.exit(0);
});
