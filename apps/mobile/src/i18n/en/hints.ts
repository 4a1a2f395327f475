export const hints = {
  reason: {
    Trains: {
      MaySkip_one: 'The last train skipped {{station}}',
      MaySkip_other: 'The last {{count}} trains skipped {{station}}',
      MayAdd_one: 'The last train made an extra stop at {{station}}',
      MayAdd_other: 'The last {{count}} trains made an extra stop at {{station}}',
    },
    Runs: {
      MaySkip: 'Skipped {{station}} on {{count}} of its last {{total, number}} runs',
      MayAdd: 'Stopped at {{station}} on {{count}} of its last {{total, number}} runs',
    },
  },
  weak: {
    MaySkip: '{{reason}}, but this train will probably stop',
    MayAdd: '{{reason}}, but this train will probably not stop',
  },
  banner: {
    open: 'Shows the evidence',
    others_one: 'and {{count}} more possible stop change',
    others_other: 'and {{count}} more possible stop changes',
  },
  evidence: {
    title: { MaySkip: 'May skip {{station}}', MayAdd: 'May also stop at {{station}}' },
    several: 'Possible stop changes',
    outdated: 'This is as last known. Later trains may have changed the chance.',
    chance: 'About {{percent, number}}% likely',
    score: 'Hints like this were right {{right, number}} of {{total, number}} times here.',
    noScore: 'This is a first estimate. Too few hints like this have been checked here yet.',
    trains: 'Latest trains of this line, same direction',
    oppositeTrains: 'Latest trains in the other direction',
    runs: 'This train’s last runs',
    Served: 'Stopped',
    Skipped: 'Did not stop',
    Unknown: 'Not known',
    unconfirmed: 'The operator has not confirmed this',
    advice: {
      MaySkip: 'The stop is still in the official list. Ask the crew or check the station’s signs.',
      MayAdd: 'The stop is not in the official list, so do not count on it. Ask the crew.',
    },
  },
  alternative: {
    instead: 'Take the {{time}} instead',
    maySkip: 'The {{time}} is a safer choice',
    leaves: 'Leaves {{duration}} later',
    arrives: 'Reaches {{station}} {{duration}} later',
    noLater: 'No time lost',
    open: 'Opens that train',
  },
} as const;
