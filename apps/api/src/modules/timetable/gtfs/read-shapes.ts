import type { PackedTimetable } from '../../../domain/timetable/packed';
import { GrowableIntTable, equalValueRanges } from './packing';
import type { FeedTables } from './tables';

/** Whole ten-millionths of a degree fit 32 bits. */
const SCALE = 1e7;

/** The points of the wanted shapes, in order. */
export async function readShapes(
  tables: FeedTables,
  wanted: string[],
): Promise<Pick<PackedTimetable, 'shapePoints' | 'shapeBounds'>> {
  const indexes = new Map(wanted.map((id, index) => [id, index]));
  const table = new GrowableIntTable(['shape', 'seq', 'lat', 'lon']);
  const columns = ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'];
  await tables.readExtra('shapes.txt', columns, (row) => {
    const shape = indexes.get(row.required('shape_id'));
    if (shape === undefined) return;
    table.add(
      shape,
      row.integer('shape_pt_sequence', 2 ** 31 - 1),
      row.degrees('shape_pt_lat', 90) * SCALE,
      row.degrees('shape_pt_lon', 180) * SCALE,
    );
  });

  const { shape, lat, lon } = table.finish('shape', 'seq');
  const shapePoints = new Float32Array(shape.length * 2);
  for (let row = 0; row < shape.length; row += 1) {
    shapePoints[row * 2] = lat[row]! / SCALE;
    shapePoints[row * 2 + 1] = lon[row]! / SCALE;
  }
  const shapeBounds: PackedTimetable['shapeBounds'] = new Map();
  for (const [start, end] of equalValueRanges(shape)) {
    if (end - start > 1) shapeBounds.set(wanted[shape[start]!]!, [start * 2, end * 2]);
  }
  return { shapePoints, shapeBounds };
}
