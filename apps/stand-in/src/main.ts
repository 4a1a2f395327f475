import { Log } from '@rail/api/common/log';
import { runCliCommand } from '@rail/api/common/program';
import { startStandIn } from './stand-in';

runCliCommand(async () => {
  new Log().write('info', 'listening', { url: await startStandIn(process.env) });
});
