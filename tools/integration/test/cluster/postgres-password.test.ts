import { openPostgresSession } from '@rail/api/common/database/postgres';
import { describeWithPostgres, startPostgres } from '../postgres';

describeWithPostgres('PostgreSQL that asks for a password', () => {
  let postgres;
  beforeAll(async () => {
    postgres = await startPostgres();
    const [file] = /\/\S+/.exec((await postgres.execute('show hba_file')).stdout);
    await postgres.execute(`copy (select 'host all all 127.0.0.1/32 scram-sha-256') to '${file}'`);
    await postgres.crash();
    await postgres.start();
  });
  afterAll(() => postgres?.stop());

  test.each([
    ['missing', '@'],
    ['wrong', ':wrong@'],
  ])('a %s password is not retried', (_, ending) =>
    expect(openPostgresSession(postgres.url.replace('@', ending))).rejects.toMatchObject({
      message: expect.stringMatching(/refused DATABASE_URL: .*password/),
      permanent: true,
    }),
  );
});
