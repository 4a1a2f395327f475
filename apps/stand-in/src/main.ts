import { Log } from '@rail/api/common/log';
import { runProgram } from '@rail/api/common/program';
import { startStandIn } from './stand-in';

runProgram(async () => {
  new Log().write('info', 'listening', { url: await startStandIn(process.env) });
});
