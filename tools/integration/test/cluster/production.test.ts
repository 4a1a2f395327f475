import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { uniqueEmail } from '@rail/stand-in/test/accounts';
import { startDeployment } from '../deployment';
import { launchServer, spawnServer, retryUntilPasses } from '@rail/stand-in/test/launch';
import { describeWithPostgres, startPostgres } from '../postgres';
import { errorCodeOf, dataOf } from '@rail/stand-in/test/ticket-harness';

const PUBLIC_READS =
  /^get \/v1\/(stations|trips|trains|train-search|alerts|shapes|connections|scorecard)/;
const SIGN_INS_A_MINUTE = 20;

describeWithPostgres('two production processes on one PostgreSQL', () => {
  let postgres, deployment, office, env, servers, riders, tickets;

  beforeAll(async () => {
    [postgres, deployment] = await Promise.all([startPostgres(), startDeployment()]);
    ({ office } = deployment);
    env = {
      ...deployment.env,
      NODE_ENV: 'production',
      DATABASE_URL: postgres.url,
      MAIL_FROM: 'codes@example.com',
      TRUST_PROXY_HOPS: '1',
      SIGN_IN_LIMIT_PER_MINUTE: String(SIGN_INS_A_MINUTE),
      DRAIN_SECONDS: '0',
    };
    servers = await Promise.all([launchServer(env), launchServer(env)]);
    const rider = await deployment.signIn(servers[0], 21);
    riders = servers.map(rider.via);
    [{ tickets }] = await race((each) => dataOf(each.get('tickets/import')));
  });
  afterAll(async () => {
    await Promise.all([...(servers ?? []).map((server) => server.stop()), deployment?.close()]);
    await postgres?.stop();
  });

  const race = (call) => Promise.all([...riders, ...riders].map(call));

  const statuses = async (call) => (await race(call)).map(({ status }) => status).sort();
  const roleOf = async ({ http }) => (await dataOf(http.get('/health'))).role;

  test('of two that start together on an empty database, one polls', async () => {
    expect((await Promise.all(servers.map(roleOf))).sort()).toEqual(['follower', 'poller']);
  });

  test('a raced import stores each ticket once', async () => {
    expect((await dataOf(riders[0].get('tickets'))).tickets).toHaveLength(21);
  });

  test('a raced activation starts one window, and every caller gets it', async () => {
    for (const { id, operatorTicketId } of tickets.slice(1)) {
      const replies = await race((rider) => dataOf(rider.post(`tickets/${id}/activate`)));
      expect(replies).toEqual(Array(4).fill({ ...replies[0], status: 'Active' }));
      expect(office.tickets.activations.get(operatorTicketId)).toBe(1);
    }
  });

  test('raced limits and backup versions are exact', async () => {
    const requestCode = (rider) => rider.post('sign-in/code', { email: rider.email });
    expect(await statuses(requestCode)).toEqual([200, 200, 200, 200]);
    expect(await statuses(requestCode)).toEqual([200, 429, 429, 429]);
    for (const version of [0, 1]) {
      const put = (rider) => rider.put('backup', { ciphertext: 'AAAA', version });
      expect(await statuses(put)).toEqual([200, 409, 409, 409]);
    }
  });

  test('receipts cannot be guessed faster through two processes', async () => {
    let receipt = 1000;
    const guess = (rider) =>
      rider.post('recoveries', { receiptNumber: `R-${(receipt += 1)}`, email: rider.email });
    const replies = [await statuses(guess), await statuses(guess), await statuses(guess)];
    expect(replies.flat()).toEqual([...Array(10).fill(200), 429, 429]);
  });

  test('behind a proxy a network has one limit on both, whatever its callers claim', async () => {
    const tryCode = (server, forwarded) =>
      server.http
        .post('/v1/sign-in')
        .set('x-forwarded-for', forwarded)
        .send({ email: uniqueEmail(), code: '000000' });
    for (let call = 0; call <= SIGN_INS_A_MINUTE; call += 1) {
      const reply = tryCode(servers[call % 2], `192.0.2.${call}, 198.51.100.1`);
      await reply.expect(call < SIGN_INS_A_MINUTE ? 400 : 429);
    }
    await tryCode(servers[0], '198.51.100.2').expect(400);
  });

  test('a CDN may keep the public reads, and nothing else on any route', async () => {
    const { http } = servers[0];
    const rider = await deployment.signIn(servers[0]);
    const [ticket] = (await dataOf(rider.get('tickets/import'))).tickets;
    const { path: passLink } = await dataOf(rider.post(`tickets/${ticket.id}/pass-link`));
    const [{ tripId }] = (await dataOf(http.get('/v1/stations/A/timetable'))).departures;
    const [connection] = (await dataOf(http.get('/v1/connections?from=A&to=C'))).connections;
    const query = { from: 'A', to: 'C', id: connection.id, number: '101' };
    const { paths } = (await http.get('/v1/openapi.json')).body;
    const endsSession = (route) => /sign-out|account/.test(route);
    const routes = Object.entries(paths)
      .flatMap(([path, methods]) => Object.keys(methods).map((method) => `${method} ${path}`))
      .sort((a, b) => endsSession(a) - endsSession(b));
    expect(routes.length).toBeGreaterThan(30);

    for (const route of [`get ${passLink}`, ...routes]) {
      const id = route.includes('stations') ? 'A' : route.includes('trips') ? tripId : ticket.id;
      const [method, path] = route.replace(/{\w+}/, id).split(' ');
      for (const token of ['none', rider.token]) {
        const { headers } = await http[method](path).query(query).auth(token, { type: 'bearer' });
        const caching = PUBLIC_READS.test(route) ? /^public, .*s-maxage=\d/ : /^no-store$/;
        expect([route, headers['cache-control']]).toEqual([route, expect.stringMatching(caching)]);
        expect(headers['set-cookie']).toBeUndefined();
      }
    }
  });

  test('production has none of the stand-in’s controls', async () => {
    const { http } = servers[0];
    for (const path of ['', '/mail', '/ledger', '/receipts', '/faults', '/office']) {
      await http.get(`/stand-in${path}`).expect(404);
      await http.post(`/stand-in${path}`).send({}).expect(404);
    }
    expect((await dataOf(http.get('/v1/stations'))).operator.demo).toBe(false);
    const program = readFileSync(join(__dirname, '../../../../apps/api/dist/main.js'), 'utf8');
    expect(program.match(/.*\/stand-in.*/)?.[0]).toBeUndefined();
  });

  test('a start that cannot work ends with one line that names the cause', async () => {
    await postgres.execute('create user guest');
    const cases = [
      [{ DATABASE_URL: postgres.url.replace('postgres@', 'guest@') }, /may not make tables/],
      [{ PORT: new URL(servers[0].url).port }, /^Cannot listen on 127.0.0.1:\d+: it is in use/],
      [{ DATABASE_URL: `${postgres.url}x` }, /refused DATABASE_URL: .*"postgresx" does not exist/],
      [{ TICKET_SECRET: 'x'.repeat(32) }, /^TICKET_SECRET is not the one/],
      [{ NODE_ENV: '', GTFS_SOURCE: '' }, /^Set GTFS_SOURCE/],
    ];
    for (const [wrong, cause] of cases) {
      const { exited, logLines } = spawnServer({ ...env, ...wrong });
      expect(await exited).toBe(1);
      const errorLines = logLines.filter((line) => !line.startsWith('{'));
      expect(errorLines).toEqual([expect.stringMatching(cause)]);
    }
  });

  test('a process killed as the office activates leaves the other to tell the truth', async () => {
    const { tickets: registry } = office;
    const activate = registry.activate.bind(registry);
    jest.spyOn(registry, 'activate').mockImplementationOnce((id) => {
      process.kill(servers[0].pid, 'SIGKILL');
      activate(id);
    });
    const path = `tickets/${tickets[0].id}`;
    await expect(riders[0].post(`${path}/activate`)).rejects.toThrow();
    expect((await dataOf(riders[1].get(path))).status).toBe('Active');
  });

  test('a stopped poller fails /ready, hands over, and answers what is in flight', async () => {
    const poller = servers[1];
    await retryUntilPasses(async () => expect(await roleOf(poller)).toBe('poller'));
    servers.push(await launchServer({ ...env, DRAIN_SECONDS: '600' }));
    const next = servers[2];

    // A request stays in flight until its body has arrived.
    const body = JSON.stringify({ ciphertext: 'BBBB', version: 2 });
    const headers = {
      authorization: `Bearer ${riders[1].token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const inFlight = request(`${poller.url}/v1/backup`, { method: 'PUT', headers });
    await once(inFlight, 'continue');
    const exited = poller.stop('SIGTERM');
    await retryUntilPasses(async () => expect(await roleOf(next)).toBe('poller'));
    await expect(poller.http.get('/health')).rejects.toThrow('ECONNREFUSED');
    const [reply] = await once(inFlight.end(body), 'response');
    expect([reply.resume().statusCode, await exited]).toEqual([200, 0]);

    void next.stop('SIGTERM');
    await retryUntilPasses(async () =>
      expect(await errorCodeOf(next.http.get('/ready'), 503)).toBe('not_ready'),
    );
    await next.http.get('/v1/stations/A/departures').expect(200);
    expect((await dataOf(riders[1].via(next).get('backup'))).ciphertext).toBe('BBBB');
  });
});
