export const stations = {
  title: { from: 'Leaving from', to: 'Going to' },
  search: 'Search stations',
  placeholder: 'Station name',
  loading: 'Loading stations',
  failed: 'Stations could not be loaded',
  favorites: 'Favorites',
  all: 'Stations',
  matches: 'Matches',
  anywhere: 'Clear destination',
  star: 'Add {{name}} to favorites',
  unstar: 'Remove {{name}} from favorites',
  unsaved: {
    title: 'Your stations were not saved',
    text: 'The phone’s storage may be full. This change lasts only until the app closes.',
  },
  unread: {
    title: 'Your saved stations could not be read',
    text: 'They are untouched. What you choose now lasts only until the app closes.',
  },
  none: 'No station by that name',
  noneText: 'Check the spelling, or type less of it.',
} as const;
