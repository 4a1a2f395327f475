import { z } from 'zod';

/** RailData sends numbers as text too, and null or a space for nothing. */
const text = z
  .string()
  .max(20_000)
  .nullish()
  .transform((value) => value?.trim() ?? '');
const name = z.string().trim().min(1).max(200);
const amount = text.transform((value) => (value && Number.isFinite(+value) ? +value : undefined));

/** One bad item costs only itself. */
function listOf<T>(item: z.ZodType<T>): z.ZodType<{ items: T[]; rejected: number }> {
  return z
    .array(z.unknown())
    .max(1000)
    .transform((all) => {
      const items = all.flatMap((one) => item.safeParse(one).data ?? []);
      return { items, rejected: all.length - items.length };
    });
}

const stop = z.object({
  STATIONNAME: name,
  TIME: text,
  DEP_TIME: text,
  PICKUP: text,
  DROPOFF: text,
  DEPARTED: text,
  STOP_STATUS: text,
});
export type RailDataStop = z.infer<typeof stop>;

const section = z.object({ SECTION_POSITION: text, CUR_CAPACITY_COLOR: text });

/** Passenger counts. A bad one costs only itself. */
const capacity = z
  .array(
    z.object({
      CREATED_TIME: text,
      CUR_CAPACITY_COLOR: text,
      SECTIONS: z.array(section).max(20).catch([]),
    }),
  )
  .max(20)
  .catch([]);
export type RailDataCapacity = z.infer<typeof capacity>;

/** For a train that RailData does not know, every field is null. A bad stop spoils the list. */
const stopList = z.object({
  LINECODE: text,
  DESTINATION: text,
  CAPACITY: capacity,
  STOPS: z.array(stop).max(200).nullable(),
});
export type RailDataStopList = z.infer<typeof stopList>;

const boardRow = z.object({
  TRAIN_ID: name,
  SCHED_DEP_DATE: name,
  CAPACITY: capacity,
  TRACK: text,
  STATUS: text,
  SEC_LATE: amount,
});
export type RailDataBoardRow = z.infer<typeof boardRow>;

const vehicle = z.object({
  ID: name,
  LAST_MODIFIED: name,
  SEC_LATE: amount,
  NEXT_STOP: text,
  LATITUDE: amount,
  LONGITUDE: amount,
});
export type RailDataVehicle = z.infer<typeof vehicle>;

const message = z.object({
  MSG_TEXT: text,
  MSG_PUBDATE_UTC: text,
  MSG_STATION_SCOPE: text,
  MSG_LINE_SCOPE: text,
});
export type NjtStationMessage = z.infer<typeof message>;

/** The fields that are read from each data method's reply. */
export const RAILDATA_REPLY_SCHEMAS = {
  getStationList: listOf(z.object({ STATION_2CHAR: name, STATIONNAME: name })),
  getStationMSG: listOf(message),
  getTrainSchedule19Rec: z.object({ ITEMS: listOf(boardRow).nullable() }),
  getTrainStopList: stopList,
  getVehicleData: listOf(vehicle),
};
export type RailDataMethod = keyof typeof RAILDATA_REPLY_SCHEMAS;
export type RailDataReply<M extends RailDataMethod> = z.infer<(typeof RAILDATA_REPLY_SCHEMAS)[M]>;

/** A wrong password gives an empty token. */
export const tokenReply = z.object({ UserToken: text });
export const errorReply = z.object({ errorMessage: z.string().min(1) });
