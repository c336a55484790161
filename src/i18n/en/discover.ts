export const discover = {
  searchPlaceholder: 'Records, collectors and rooms',
  reasons: {
    ownedArtist: 'You own {{count, number}} by {{artist}}',
    sharedArtists_one: '{{count, number}} artist in common',
    sharedArtists_other: '{{count, number}} artists in common',
    sharedGenres: 'You like {{genres}}',
    collectorGenres: 'Also likes {{genres}}',
    openRoom: 'Something different',
  },
  pressings: {
    title: 'Pressings for you',
    label: '{{title}} by {{artist}}. {{reason}}',
    emptyTitle: 'The crates are still filling',
    emptyMessage:
      'Pressings in your genres show up here as collectors list records or make their collections public.',
    emptyAction: 'Search the catalog',
  },
  collectors: {
    title: 'Collectors like you',
    emptyTitle: 'No one new for now',
    emptyMessage:
      'Collectors who share your genres or artists show up here as they join. More genres widen the search.',
    emptyAction: 'Edit my genres',
  },
  rooms: {
    title: 'Rooms',
    joinedTitle: 'Your rooms',
    allTitle: 'All rooms',
    emptyTitle: 'No rooms yet',
    emptyMessage: 'Rooms are chats about a genre or a label. Moderators open new ones.',
  },
  search: {
    kinds: { all: 'All', releases: 'Records', collectors: 'Collectors', rooms: 'Rooms' },
    emptyTitles: {
      all: 'Nothing found',
      releases: 'No records found',
      collectors: 'No collectors found',
      rooms: 'No rooms found',
    },
    emptyMessage: 'Nothing here matches “{{text}}”. Try fewer words or another spelling.',
    catalog: 'Search the full catalog',
    catalogDetail: 'Look for “{{text}}” on Discogs',
  },
  release: {
    title: 'Pressing',
    add: 'Add to collection',
    addAnother: 'Add another copy',
    valueAtGrade: 'Value at {{grade}}',
    estimates: 'Discogs estimates. Under 3 recent sales here at each grade.',
    medians: '{{grades}}: median of sales here in the last 90 days.',
    otherEstimates: 'Other grades are Discogs estimates.',
    noValues: 'No sales or estimates for this pressing yet.',
    valuesFailed: 'Prices can’t be loaded right now.',
  },
} as const;
