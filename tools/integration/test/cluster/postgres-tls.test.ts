import { gtfsFiles, gtfsFolder } from '@rail/api/test/gtfs-files';
import { makeTempDir } from '@rail/api/test/harness';
import { RAILWAY } from '@rail/api/test/history/runs';
import { launchServer, spawnServer } from '@rail/stand-in/test/launch';
import { writeCertificate } from '../certificate';
import { describeWithPostgres, startPostgres } from '../postgres';

describeWithPostgres('PostgreSQL over TLS', () => {
  let postgres;
  beforeAll(async () => void (postgres = await startPostgres()));
  afterAll(() => postgres?.stop());

  const envWith = (rootCertificate) => ({
    OPERATOR: 'gtfs',
    GTFS_SOURCE: gtfsFolder(gtfsFiles(RAILWAY)),
    DATABASE_URL: `${postgres.url}?sslmode=verify-full&sslrootcert=${rootCertificate}`,
  });

  async function expectStartToEnd(rootCertificate, cause) {
    const server = spawnServer(envWith(rootCertificate));
    expect([await server.exited, server.logLines.join('\n')]).toEqual([
      1,
      expect.stringMatching(cause),
    ]);
  }

  test('a missing sslrootcert file ends the start, and is named', () =>
    expectStartToEnd('/nowhere/root.pem', /^DATABASE_URL .*sslrootcert.* \/nowhere\/root\.pem/m));

  test('the start ends on a server with no TLS or the wrong certificate, and not the right one', async () => {
    const other = writeCertificate(makeTempDir()).certificate;
    await expectStartToEnd(other, /^PostgreSQL at .* does not support SSL/m);
    const certificate = await postgres.enableTls();
    await expectStartToEnd(other, /^PostgreSQL at .* self.signed certificate/m);
    const server = await launchServer(envWith(certificate));
    const { body } = await server.http.get('/health');
    await server.stop();
    expect(body.data.cutOff).toBe(false);
  }, 120_000);
});
