import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { makeTempDir } from '@rail/api/test/harness';
import { launchServer, retryUntilPasses } from '@rail/stand-in/test/launch';
import { dataOf } from '@rail/stand-in/test/ticket-harness';
import supertest from 'supertest';
import { writeCertificate } from './certificate';
import { startDeployment } from './deployment';
import { freePort } from './free-port';
import { describeIfInstalled } from './required-program';

const NGINX = '/usr/sbin/nginx';
const SIGN_INS_A_MINUTE = 5;

/** Runs the shipped configuration, with only its addresses and paths changed. */
async function startNginx(backendUrl) {
  const [folder, port] = [makeTempDir(), await freePort()];
  chmodSync(folder, 0o755);
  const ca = readFileSync(writeCertificate(folder).certificate);
  const site = readFileSync(join(__dirname, '../../../deploy/nginx.conf'), 'utf8')
    .replace('127.0.0.1:3000', new URL(backendUrl).host)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/\/etc\/ssl\/rail|\/var\/log\/nginx/g, folder);
  const tempPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${folder}/${name};`,
  );
  const main = `daemon off; pid ${folder}/pid; events {} http { ${tempPaths.join(' ')} access_log off;\n${site} }`;
  writeFileSync(join(folder, 'nginx.conf'), main);
  const child = spawn(NGINX, ['-e', 'stderr', '-c', join(folder, 'nginx.conf')], {
    stdio: 'inherit',
  });
  const exited = once(child, 'close');
  const url = `https://127.0.0.1:${port}`;
  return {
    url,
    ca,
    http: supertest.agent(url).ca(ca),
    accessLog: () => readFileSync(join(folder, 'rail.log'), 'utf8'),
    stop: () => child.kill() && exited,
  };
}

describeIfInstalled(existsSync(NGINX), `there is no ${NGINX}`)('Behind nginx', () => {
  let deployment, backend, nginx, rider;

  beforeAll(async () => {
    deployment = await startDeployment();
    backend = await launchServer({
      ...deployment.env,
      TRUST_PROXY_HOPS: '1',
      SIGN_IN_LIMIT_PER_MINUTE: String(SIGN_INS_A_MINUTE),
    });
    nginx = await startNginx(backend.url);
    await retryUntilPasses(() => nginx.http.get('/ready').expect(200));
    rider = await deployment.signIn(nginx);
  }, 120_000);
  afterAll(() => Promise.all([nginx?.stop(), backend?.stop(), deployment?.close()]));

  test('the largest backup is stored and read back', async () => {
    const ciphertext = 'A'.repeat(2_000_000);
    await rider.put('backup', { ciphertext, version: 0 }).expect(200);
    expect((await dataOf(rider.get('backup'))).ciphertext).toHaveLength(ciphertext.length);
  });

  test('a public read carries the present time, in a 304 too', async () => {
    const { headers } = await nginx.http.get('/v1/stations').expect(200);
    const before = Date.now();
    const replies = [
      await nginx.http.get('/v1/stations').expect(200),
      await nginx.http.get('/v1/stations').set('if-none-match', headers.etag).expect(304),
    ];
    for (const reply of replies)
      expect(Date.parse(reply.headers['x-server-time'])).toBeGreaterThanOrEqual(before);
  });

  test('an upload with no token is refused before it has ended', async () => {
    const headers = { 'content-type': 'application/json', 'content-length': 2_000_000 };
    const upload = request(`${nginx.url}/v1/backup`, { method: 'PUT', headers, ca: nginx.ca });
    upload.write('{');
    const [{ statusCode }] = await once(upload, 'response');
    upload.on('error', () => {}).destroy();
    expect(statusCode).toBe(401);
  });

  test('a ticket activates, and the link to its pass stays out of the access log', async () => {
    const [{ id }] = (await dataOf(rider.get('tickets/import'))).tickets;
    expect((await dataOf(rider.post(`tickets/${id}/activate`))).status).toBe('Active');
    const { path } = await dataOf(rider.post(`tickets/${id}/pass-link`));
    const { headers } = await nginx.http.get(path).expect(200);
    await retryUntilPasses(() => expect(nginx.accessLog()).toContain(headers['x-request-id']));
    expect(nginx.accessLog()).not.toContain(path);
  });

  test('a caller cannot choose the address that is counted', async () => {
    const statuses = [];
    for (let count = 0; count <= 2 * SIGN_INS_A_MINUTE; count += 1) {
      const attempt = nginx.http.post('/v1/sign-in').set('x-forwarded-for', `192.0.2.${count}`);
      statuses.push((await attempt.send({ email: `${count}@example.com`, code: '000000' })).status);
    }
    expect(statuses).toContain(429);
  });
});
