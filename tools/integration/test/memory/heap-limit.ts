import { EventEmitter, on } from 'node:events';
import { serveOnLoopback } from '@rail/api/test/loopback';
import { launchServer, retryUntilPasses } from '@rail/stand-in/test/launch';

/** An address at which each request waits until the test takes its response from `next`. */
export function manualResponseServer() {
  const requests = new EventEmitter();
  const queue = on(requests, 'ask');
  async function next() {
    const [response] = (await queue.next()).value;
    return response.destroyed ? next() : response;
  }
  return { url: serveOnLoopback((_, response) => requests.emit('ask', response)), next };
}

/** Starts the built backend, whose heap, and each of whose workers' heaps, may not pass `heapMb`. */
export async function launchWithHeapLimit(heapMb, env) {
  const probe = JSON.stringify(require.resolve('./probe.js'));
  const NODE_OPTIONS = `--max-old-space-size=${heapMb} --expose-gc --require ${probe}`;
  const server = await launchServer({ NODE_OPTIONS, OPERATOR: 'gtfs', ...env });

  /** The first line with this text that is logged from now on. */
  function nextLine(text) {
    const from = server.logLines.length;
    return retryUntilPasses(() => {
      const lines = server.logLines.slice(from);
      expect(lines.join('\n')).toContain(text);
      return JSON.parse(lines.find((line) => line.includes(text)));
    });
  }

  /** In MB, after a collection. `peak` is the most that was resident since the last call. */
  async function memory() {
    const line = nextLine('"memory"');
    process.kill(server.pid, 'SIGUSR2');
    return (await line).memory;
  }
  return { ...server, nextLine, memory };
}
