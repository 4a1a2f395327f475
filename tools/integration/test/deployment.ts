import { Clock } from '@rail/api/common/clock';
import { gtfsFiles, gtfsFolder } from '@rail/api/test/gtfs-files';
import { RAILWAY } from '@rail/api/test/history/runs';
import { saleRequest } from '@rail/stand-in/office/sale';
import { startTicketOffice } from '@rail/stand-in/office/start-office';
import { uniqueEmail } from '@rail/stand-in/test/accounts';
import { dataOf, riderClient } from '@rail/stand-in/test/ticket-harness';

/** A timetable and a ticket office for real backends, which have none of the office's controls. */
export async function startDeployment(clock = new Clock()) {
  const stations = ['Alder', 'Birch'];
  const { env, sample, close } = await startTicketOffice({ clock, timeZone: 'UTC', stations });
  return {
    env: { ...env, OPERATOR: 'gtfs', GTFS_SOURCE: gtfsFolder(gtfsFiles(RAILWAY)) },
    office: sample,
    close,
    /** A new rider, who has bought some tickets and not yet imported them. */
    async signIn(server, tickets = 1) {
      const email = uniqueEmail();
      await server.http.post('/v1/sign-in/code').send({ email }).expect(200);
      const [{ code }] = sample.inbox.read(email);
      const { token } = await dataOf(server.http.post('/v1/sign-in').send({ email, code }));
      sample.tickets.sell(saleRequest.parse({ email, tickets }));
      return riderClient(server, email, token);
    },
  };
}
