import { standardDialect, type Dialect } from '../../domain/timetable/dialect';

const ALIASES = {
  'Grand Central': ['Grand Central Terminal', 'GCT', 'New York', 'NYC', 'Manhattan'],
  'Yankees-E 153 St': ['Yankee Stadium'],
  'Botanical Garden': ['New York Botanical Garden', 'NYBG'],
  Southeast: ['Brewster North'],
  'Fairfield-Black Rock': ['Fairfield Metro'],
  'South Norwalk': ['SoNo'],
  'New Haven': ['New Haven Union Station'],
};

export const mnrDialect: Dialect = {
  ...standardDialect,
  aliases: new Map(Object.entries(ALIASES)),
  notes: new Map([
    ['H', { text: 'May leave 5 minutes early', mayLeaveEarly: true }],
    ['B', { text: 'Bus', isBus: true }],
  ]),
  // Inferred from the file: the Sunday of a clock change has the same times as any other.
  wallClockTimes: true,
};
