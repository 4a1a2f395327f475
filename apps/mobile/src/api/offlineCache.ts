import { storedFormat } from '@/storage/storedFormat';
import { createCacheBucket } from './cacheBucket';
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
};

// Read while the app starts, so that its first frame can hold the board.
void offlineCache.stations.load();
void offlineCache.board.load();
