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
} as const;
