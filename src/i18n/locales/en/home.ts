export const home = {
  modes: { year: 'Year', month: 'Month', day: 'Day', journal: 'Journal', expanded: 'Expanded' },
  recent: 'Recent',
  largeFiles: 'Large Files',
  similar: 'Similar',
  space: 'Space',
  pending: 'Pending · %{count}',
  progress: '%{percent}% reviewed. Continue reviewing',
  search: 'Search',
  camera: 'Shooting Assistant',
  emptyTitle: 'No photos yet',
  emptyMessage: 'Photos and videos on this phone will appear here.',
  emptyAction: 'Take a photo',
};
