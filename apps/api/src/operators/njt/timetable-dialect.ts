import { standardDialect, type Dialect } from '../../domain/timetable/dialect';
import { lineOfShortName } from './lines';
import { stationFromName } from './stations';

/** The API's file gives light rail the same route type as trains. */
const LIGHT_RAIL = ['HBLR', 'NLR', 'RVLN', 'RVR'];

/** The public file pads numbers to four digits, and RailData does so only in some replies. */
export function normalizeTrainNumber(text: string): string {
  return text.trim().replace(/^0+(?=\d)/, '');
}

/** Reads the public file and the API's alike. Both renumber routes, and they differ on stop ids. */
export const njtDialect: Dialect = {
  lineId: (route) =>
    standardDialect.lineId(route) === null || LIGHT_RAIL.includes(route.shortName)
      ? null
      : lineOfShortName(route.shortName || route.id),
  station: ({ name }) => stationFromName(name),
  destination: (headsign) => stationFromName(headsign).name,
  trainNumber: ({ shortName, blockId }) => normalizeTrainNumber(shortName || blockId),
};
