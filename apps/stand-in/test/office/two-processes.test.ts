import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Clock } from '@rail/api/common/clock';
import { scratchFolder } from '@rail/api/test/harness';
import { startTicketOffice } from '../../src/office/start-office';
import { saleRequest } from '../../src/office/sale';
import { timetableZip } from '../../src/railway/timetable-zip';
import { launchServer } from '../launch';
import { describeWithPostgres, startPostgres } from '../postgres';
import { dataOf, riderOf } from '../ticket-rig';

describeWithPostgres('two processes on one PostgreSQL', () => {
  let postgres, office, servers, riders, tickets;

  beforeAll(async () => {
    postgres = await startPostgres();
    const stations = ['Alder', 'Birch'];
    office = await startTicketOffice({ clock: new Clock(), timeZone: 'UTC', stations });
    const GTFS_SOURCE = join(scratchFolder(), 'timetable.zip');
    writeFileSync(GTFS_SOURCE, timetableZip(Date.now()));
    const env = { ...office.env, OPERATOR: 'gtfs', GTFS_SOURCE, DATABASE_URL: postgres.url };
    servers = await Promise.all([launchServer(env), launchServer(env)]);

    const email = `${randomUUID()}@example.com`;
    await servers[0].http.post('/v1/sign-in/code').send({ email }).expect(200);
    const [{ code }] = office.sample.inbox.read(email);
    const { token } = await dataOf(servers[1].http.post('/v1/sign-in').send({ email, code }));
    riders = servers.map((server) => riderOf(server, email, token));
    office.sample.book.sell(saleRequest.parse({ email, tickets: 21 }));
    [{ tickets }] = await race((rider) => dataOf(rider.get('tickets/import')));
  });
  afterAll(async () => {
    await Promise.all([...(servers ?? []).map((server) => server.stop()), office?.close()]);
    await postgres?.stop();
  });

  const race = (call) => Promise.all([...riders, ...riders].map(call));

  test('a raced import stores each ticket once', async () => {
    expect((await dataOf(riders[0].get('tickets'))).tickets).toHaveLength(21);
  });

  test('a raced activation starts one window, and every caller gets it', async () => {
    for (const { id, operatorTicketId } of tickets.slice(1)) {
      const replies = await race((rider) => dataOf(rider.post(`tickets/${id}/activate`)));
      expect(replies).toEqual(Array(4).fill({ ...replies[0], status: 'Active' }));
      expect(office.sample.book.activations.get(operatorTicketId)).toBe(1);
    }
  });

  test('raced limits and backup versions are exact', async () => {
    const statuses = async (call) => (await race(call)).map(({ status }) => status).sort();
    const ask = (rider) => rider.post('sign-in/code', { email: rider.email });
    expect(await statuses(ask)).toEqual([200, 200, 200, 200]);
    expect(await statuses(ask)).toEqual([200, 429, 429, 429]);
    for (const version of [0, 1]) {
      const put = (rider) => rider.put('backup', { ciphertext: 'AAAA', version });
      expect(await statuses(put)).toEqual([200, 409, 409, 409]);
    }
  });

  test('a process killed as the office activates leaves the other to tell the truth', async () => {
    const { book } = office.sample;
    const activate = book.activate.bind(book);
    jest.spyOn(book, 'activate').mockImplementationOnce((id) => {
      process.kill(servers[0].pid, 'SIGKILL');
      activate(id);
    });
    const path = `tickets/${tickets[0].id}`;
    await expect(riders[0].post(`${path}/activate`)).rejects.toThrow();
    expect((await dataOf(riders[1].get(path))).status).toBe('Active');
  });
});
