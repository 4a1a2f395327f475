import { rmSync } from 'node:fs';
import { gtfsFiles, gtfsFolder } from '@rail/api/test/gtfs-files';
import { RAILWAY } from '@rail/api/test/history/runs';
import { backupWriter } from '../backup-writer';
import { startDeployment } from '../deployment';
import { launchServer, retryUntilPasses } from '@rail/stand-in/test/launch';
import { describeWithPostgres, startPostgres } from '../postgres';
import { describeWithSmallDisk, smallDisk } from '../small-disk';
import { errorCodeOf, dataOf } from '@rail/stand-in/test/ticket-harness';

describeWithSmallDisk('a full disk', () => {
  let deployment, disk, server, postgres, rider, ticket, backups;
  beforeAll(async () => (deployment = await startDeployment()));
  afterAll(() => deployment.close());
  beforeEach(async () => (disk = await smallDisk(100)));
  afterEach(async () => {
    await server?.stop();
    await postgres?.stop();
    await disk.remove();
  });

  async function start(env) {
    await server?.stop('SIGTERM');
    server = await launchServer({ ...deployment.env, ...env }, undefined, disk.enter);
  }

  async function storeSomething() {
    rider = await deployment.signIn(server);
    [ticket] = (await dataOf(rider.get('tickets/import'))).tickets;
    backups = backupWriter(rider);
    expect(await backups.write(server)).toBeUndefined();
  }

  const writesFail = () =>
    retryUntilPasses(async () => expect(await backups.write(server)).toBe('database_unavailable'));
  const activate = () => rider.via(server).post(`tickets/${ticket.id}/activate`);

  async function firstStation() {
    await server.http.get('/v1/stations/A/departures').expect(200);
    return (await dataOf(server.http.get('/v1/stations'))).stations[0].name;
  }

  async function recovers() {
    disk.free();
    await retryUntilPasses(() => backups.check(server));
    expect(await backups.write(server)).toBeUndefined();
    await activate().expect(200);
  }

  test('under DATA_DIR, boards work, writes fail clearly, and all returns with the room', async () => {
    const env = { DATA_DIR: disk.path, GTFS_SOURCE: gtfsFolder(gtfsFiles(RAILWAY)) };
    await start(env);
    await storeSomething();
    // Room for rows but not for the next 16 MB of log, which makes PostgreSQL panic.
    disk.fill(15e6);
    await writesFail();
    expect(await errorCodeOf(activate(), 503)).toBe('database_unavailable');
    expect(deployment.office.tickets.activations.get(ticket.operatorTicketId)).toBe(0);
    expect(server.logLines.join()).toContain('The disk of DATA_DIR has under 20 MB free.');
    expect(await firstStation()).toBe('Station A');
    await recovers();

    disk.fill();
    const stops = [{ stop_id: 'A', stop_name: 'Alder' }];
    gtfsFolder(gtfsFiles({ ...RAILWAY, stops }), env.GTFS_SOURCE);
    await start(env);
    expect(await firstStation()).toBe('Alder');
    expect(server.logLines.join()).toMatch(/timetable_not_kept[^}]*ENOSPC/);
    rmSync(env.GTFS_SOURCE, { recursive: true });
    await start(env);
    expect([await firstStation(), disk.list('timetables').length]).toEqual(['Station A', 1]);
    await recovers();
  }, 180_000);

  describeWithPostgres('under PostgreSQL', () => {
    test('boards work, writes fail clearly, and all returns with the room', async () => {
      postgres = await startPostgres(disk);
      await start({ DATABASE_URL: postgres.url });
      await storeSomething();
      disk.fill();
      await writesFail();
      expect(await firstStation()).toBe('Station A');
      await recovers();
    });
  });
});
