import { parse } from 'protobufjs';

/**
 * The parts of GTFS-Realtime that are read, with the MTA's railroad extension (1005). Nothing is
 * `required` and enums are plain numbers, so that a missing field or a new value stays visible.
 * Metro-North sends its extension twice in one stop update, and protobufjs would keep only the
 * last, so that field is declared `repeated`.
 */
const { root } = parse(`
  syntax = "proto2";
  message Feed { optional Header header = 1; repeated Entity entity = 2; }
  message Header {
    optional string gtfsRealtimeVersion = 1; optional int32 incrementality = 2;
    optional uint64 timestamp = 3;
  }
  message Entity {
    optional string id = 1; optional bool isDeleted = 2; optional TripUpdate tripUpdate = 3;
    optional Vehicle vehicle = 4; optional Alert alert = 5;
  }
  message Trip {
    optional string tripId = 1; optional string startTime = 2; optional string startDate = 3;
    optional int32 scheduleRelationship = 4; optional string routeId = 5;
    optional uint32 directionId = 6;
  }
  message TripUpdate {
    optional Trip trip = 1; repeated StopUpdate stopTimeUpdate = 2; optional uint64 timestamp = 4;
    optional int32 delay = 5; optional TripProperties tripProperties = 6;
  }
  message TripProperties {
    optional string tripId = 1; optional string startDate = 2; optional string startTime = 3;
    optional string tripHeadsign = 5; optional string tripShortName = 6;
  }
  message StopUpdate {
    optional uint32 stopSequence = 1; optional StopEvent arrival = 2;
    optional StopEvent departure = 3; optional string stopId = 4;
    optional int32 scheduleRelationship = 5; optional StopProperties stopTimeProperties = 6;
    repeated Railroad railroad = 1005;
  }
  message StopEvent {
    optional int32 delay = 1; optional int64 time = 2; optional int64 scheduledTime = 4;
  }
  message StopProperties {
    optional string assignedStopId = 1; optional int32 pickupType = 3;
    optional int32 dropOffType = 4;
  }
  message Railroad { optional string track = 1; optional string trainStatus = 2; }
  message Vehicle {
    optional Trip trip = 1; optional Position position = 2;
    optional uint32 currentStopSequence = 3; optional int32 currentStatus = 4;
    optional uint64 timestamp = 5; optional string stopId = 7;
  }
  message Position { optional float latitude = 1; optional float longitude = 2; }
  message Alert {
    repeated Period activePeriod = 1; repeated Selector informedEntity = 5;
    optional int32 effect = 7;
    optional Text headerText = 10; optional Text descriptionText = 11;
    optional Text ttsHeaderText = 12; optional Text ttsDescriptionText = 13;
  }
  message Period { optional uint64 start = 1; optional uint64 end = 2; }
  message Selector {
    optional string agencyId = 1; optional string routeId = 2; optional int32 routeType = 3;
    optional Trip trip = 4; optional string stopId = 5; optional uint32 directionId = 6;
  }
  message Text { repeated Translation translation = 1; }
  message Translation { optional string text = 1; optional string language = 2; }
`);

export const TRIP_SCHEDULE_RELATIONSHIP = {
  scheduled: 0,
  added: 1,
  canceled: 3,
  replacement: 5,
  duplicated: 6,
  deleted: 7,
  new: 8,
} as const;
export const STOP_SCHEDULE_RELATIONSHIP = { scheduled: 0, skipped: 1, noData: 2 } as const;
export const ALERT_EFFECT = { noService: 1 } as const;
export const VEHICLE_STATUS = { incomingAt: 0, stoppedAt: 1, inTransitTo: 2 } as const;

/** In all of these, times are seconds since 1970 and delays are seconds. */
export interface FeedHeader {
  gtfsRealtimeVersion?: string;
  incrementality?: number;
  timestamp?: number;
}

export interface TripDescriptor {
  tripId?: string;
  startTime?: string;
  startDate?: string;
  scheduleRelationship?: number;
  routeId?: string;
  directionId?: number;
}

export interface FeedStopEvent {
  delay?: number;
  time?: number;
  scheduledTime?: number;
}

export interface FeedStopUpdate {
  stopSequence?: number;
  stopId?: string;
  arrival?: FeedStopEvent;
  departure?: FeedStopEvent;
  scheduleRelationship?: number;
  stopTimeProperties?: { assignedStopId?: string; pickupType?: number; dropOffType?: number };
  railroad?: { track?: string; trainStatus?: string }[];
}

export interface FeedTripUpdate {
  trip?: TripDescriptor;
  stopTimeUpdate?: FeedStopUpdate[];
  timestamp?: number;
  delay?: number;
  tripProperties?: Pick<TripDescriptor, 'tripId' | 'startDate' | 'startTime'> & {
    tripHeadsign?: string;
    tripShortName?: string;
  };
}

export interface FeedVehicle {
  trip?: TripDescriptor;
  position?: { latitude?: number; longitude?: number };
  currentStopSequence?: number;
  currentStatus?: number;
  stopId?: string;
  timestamp?: number;
}

export interface FeedTranslatedString {
  translation?: { text?: string; language?: string }[];
}

export interface FeedAlert {
  activePeriod?: { start?: number; end?: number }[];
  informedEntity?: {
    agencyId?: string;
    routeId?: string;
    routeType?: number;
    trip?: TripDescriptor;
    stopId?: string;
    directionId?: number;
  }[];
  effect?: number;
  headerText?: FeedTranslatedString;
  descriptionText?: FeedTranslatedString;
  ttsHeaderText?: FeedTranslatedString;
  ttsDescriptionText?: FeedTranslatedString;
}

export interface FeedEntity {
  id?: string;
  isDeleted?: boolean;
  tripUpdate?: FeedTripUpdate;
  vehicle?: FeedVehicle;
  alert?: FeedAlert;
}

/** Decodes one message into a plain object, in which an absent field stays absent. */
export function decodeRealtimeMessage(name: 'Header', bytes: Uint8Array): FeedHeader;
export function decodeRealtimeMessage(name: 'Entity', bytes: Uint8Array): FeedEntity;
export function decodeRealtimeMessage(name: string, bytes: Uint8Array): object {
  const type = root.lookupType(name);
  return type.toObject(type.decode(bytes), { longs: Number });
}

export function encodeFeed(header: FeedHeader, entity: FeedEntity[]): Buffer {
  const feed = { header: { gtfsRealtimeVersion: '2.0', ...header }, entity };
  return Buffer.from(root.lookupType('Feed').encode(feed).finish());
}
