import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { readFileOrUrl } from '../src/common/read-source';
import { gtfsFolder } from './gtfs-files';
import { serveOnLoopback } from './loopback';

const LIMITS = { maxBytes: 1000, timeoutMs: 30_000 };
const ANSWERS = {
  '/small': (response) => response.end('hello'),
  '/missing': (response) => response.writeHead(404).end(),
  '/stated': (response) => response.writeHead(200, { 'content-length': 1e9 }).flushHeaders(),
  '/unstated': (response) => response.write(Buffer.alloc(2000)),
  '/packed': (response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(1e5))),
  '/stalled': (response) => response.write('h'),
};

let url;
beforeAll(async () => {
  url = await serveOnLoopback((request, response) => ANSWERS[request.url.split('?')[0]](response));
});

test('A file and a URL are read whole', async () => {
  expect(String(await readFileOrUrl(`${url}/small`, LIMITS))).toBe('hello');
  expect(String(await readFileOrUrl(join(gtfsFolder({ file: 'hello' }), 'file'), LIMITS))).toBe(
    'hello',
  );
});

test.each(['/stated', '/unstated', '/packed'])(
  'A reply over the limit is refused (%s)',
  async (path) => {
    await expect(readFileOrUrl(url + path, LIMITS)).rejects.toThrow('over the limit of 0.001 MB');
  },
);

test('A file over the limit is refused', async () => {
  const file = join(gtfsFolder({ file: Buffer.alloc(1001) }), 'file');
  await expect(readFileOrUrl(file, LIMITS)).rejects.toThrow('over the limit');
});

test('A reply that stalls ends at the time limit, or when the caller stops', async () => {
  await expect(readFileOrUrl(`${url}/stalled`, { ...LIMITS, timeoutMs: 50 })).rejects.toThrow(
    'it took over 0.05 s',
  );
  const signal = AbortSignal.timeout(50);
  await expect(readFileOrUrl(`${url}/stalled`, { ...LIMITS, signal })).rejects.toThrow(
    'the read was stopped',
  );
});

test('A failure names the source without its key', async () => {
  await expect(readFileOrUrl(`${url}/missing?key=secret`, LIMITS)).rejects.toThrow(
    new Error(`${url}/missing could not be read: it answered HTTP 404.`),
  );
});

test('A URL’s user and password go to its own host, and to no other', async () => {
  const seen = [];
  const elsewhere = await serveOnLoopback((request, response) => {
    seen.push(request.headers.authorization);
    response.end('hello');
  });
  const operator = await serveOnLoopback((request, response) => {
    seen.push(request.headers.authorization);
    response.writeHead(302, { location: elsewhere }).end();
  });
  const source = operator.replace('//', '//rail:p%40ss@');
  expect(String(await readFileOrUrl(source, LIMITS))).toBe('hello');
  expect(seen).toEqual([`Basic ${btoa('rail:p@ss')}`, undefined]);
});
