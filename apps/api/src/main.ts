import { runProgram } from './common/program';
import { readSettings } from './common/settings/settings';
import { serve } from './serve';

runProgram(async () => {
  await serve(readSettings(process.env));
  process.exit(0);
});
