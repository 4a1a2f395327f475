import { standardDialect, type Dialect } from '../../domain/timetable/dialect';
import { lineOfShortName } from './lines';
import { stationFromName } from './stations';

/** The API's file gives light rail the same route type as trains. */
const LIGHT_RAIL = ['HBLR', 'NLR', 'RVLN', 'RVR'];

const ALIASES = {
  'New York Penn Station': ['NY Penn', 'NYP', 'NYC', 'Manhattan'],
  'Newark Penn Station': ['NWK'],
  'Newark Airport': ['EWR', 'Newark Liberty International Airport'],
  'Secaucus Junction': ['SEC', 'Frank R. Lautenberg'],
  'Philadelphia 30th Street': ['PHL'],
  'Montclair State University': ['MSU'],
  Meadowlands: ['MetLife Stadium'],
  Metropark: ['Iselin'],
  Broadway: ['Fair Lawn Broadway'],
  Radburn: ['Fair Lawn Radburn'],
};

/** The public file pads numbers to four digits, and RailData does so only in some replies. */
export function normalizeTrainNumber(text: string): string {
  return text.trim().replace(/^0+(?=\d)/, '');
}

/** Reads the public file and the API's alike. Both renumber routes, and they differ on stop ids. */
export const njtDialect: Dialect = {
  ...standardDialect,
  lineId: (route) =>
    LIGHT_RAIL.includes(route.shortName) ? null : lineOfShortName(route.shortName || route.id),
  station: ({ name }) => stationFromName(name),
  aliases: new Map(Object.entries(ALIASES)),
  destination: (headsign) => stationFromName(headsign).name,
  trainNumber: ({ shortName, blockId }) => normalizeTrainNumber(shortName || blockId),
  isBus: (trainNumber) => trainNumber.includes('BUS'),
};
