import { Log } from '@rail/api/common/log';
import { runMain } from '@rail/api/common/program';
import { startStandIn } from './stand-in';

runMain(async () => {
  new Log().write('info', 'listening', { url: await startStandIn(process.env) });
});
