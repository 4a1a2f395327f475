import { storedFormat } from '@/storage/storedFormat';
import { createCacheBucket } from './cacheBucket';
import * as connections1 from './storedReplies/connections1';
import * as version1 from './storedReplies/version1';

/**
 * The only replies that reach the disk, and how many of each. Tickets have their own store. When a
 * reply gains a required field or a new value, its hook stops compiling until its format here has a
 * `next` version.
 */
export const offlineCache = {
  stations: createCacheBucket('stations', 1, storedFormat(version1.stations)),
  alerts: createCacheBucket('alerts', 1, storedFormat(version1.alerts)),
  board: createCacheBucket('board', 6, storedFormat(version1.board)),
  trip: createCacheBucket('trip', 12, storedFormat(version1.trip)),
  timetable: createCacheBucket('timetable', 6, storedFormat(version1.timetable)),
  departed: createCacheBucket('departed', 2, storedFormat(version1.departed)),
  connections: createCacheBucket('connections', 6, storedFormat(connections1.search)),
  connectionCheck: createCacheBucket('connection', 6, storedFormat(connections1.check)),
  dayConnections: createCacheBucket('day-connections', 6, storedFormat(connections1.day)),
  // Android allows 6 MB for all of this storage, and a busy trip's two days are 300 kB each way.
  savedPlans: createCacheBucket('plans', 12, storedFormat(connections1.day.array()), {
    compressed: true,
  }),
};

// Read while the app starts, so that its first frame can hold the board.
void offlineCache.stations.load();
void offlineCache.board.load();
void offlineCache.connections.load();
