import { buffer } from 'node:stream/consumers';
import { isoInZone } from '../../src/domain/timetable/time-zone';
import { serveOnLoopback } from '../loopback';

export const PASSWORD = 'pass word&=é';
export const UNKNOWN_TRAIN = { TRAIN_ID: null, LINECODE: null, DESTINATION: null, STOPS: null };

/** A moment as RailData writes it: `26-Oct-2024 06:27:46 PM`. */
export function formatRailDataTime(ms) {
  const [year, month, day, hour, minute, second] = isoInZone(ms, 'America/New_York').split(/\D/);
  const name = 'JanFebMarAprMayJunJulAugSepOctNovDec'.slice(month * 3 - 3, month * 3);
  const twelve = String(hour % 12 || 12).padStart(2, '0');
  return `${day}-${name}-${year} ${twelve}:${minute}:${second} ${hour < 12 ? 'AM' : 'PM'}`;
}

/**
 * RailData as its clients describe it. Each of `methods` takes the form's fields and gives the
 * reply, or a `Response`.
 */
export function fakeRailData(methods = {}) {
  const service = {
    calls: [],
    token: null,
    count: (method) => service.calls.filter((call) => call.method === method).length,
    methods: {
      getToken({ password }) {
        if (password !== PASSWORD) return { Authenticated: 'False', UserToken: '' };
        service.token = `secret-token-${service.count('getToken')}`;
        return { Authenticated: 'True', UserToken: service.token };
      },
      getStationList: () => [{ STATION_2CHAR: 'NY', STATIONNAME: 'New York Penn Station' }],
      getStationMSG: () => [],
      getVehicleData: () => [],
      getTrainSchedule19Rec: () => ({ ITEMS: [] }),
      getTrainStopList: () => UNKNOWN_TRAIN,
      ...methods,
    },
    answer(url, form) {
      const [method, fields] = [url.split('/').at(-1), Object.fromEntries(form)];
      service.calls.push({ method, ...fields });
      if (method !== 'getToken' && fields.token !== service.token) {
        return Response.json({ errorMessage: 'Invalid token.' }, { status: 500 });
      }
      const reply = service.methods[method](fields);
      return reply instanceof Response ? reply : Response.json(reply);
    },
  };
  return service;
}

/** Serves a RailData service on loopback, and gives the settings that reach it. */
export async function settingsFor(service) {
  const url = await serveOnLoopback(async (request, response) => {
    const headers = { 'content-type': request.headers['content-type'] };
    const form = await new Response(await buffer(request), { headers }).formData();
    const reply = service.answer(request.url, form);
    response.writeHead(reply.status).end(await reply.text());
  });
  return {
    OPERATOR: 'njt',
    NJT_RAILDATA_URL: `${url}/api/TrainData`,
    NJT_USERNAME: 'rider',
    NJT_PASSWORD: PASSWORD,
  };
}
