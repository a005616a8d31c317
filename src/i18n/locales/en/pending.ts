export const pending = {
  title: 'Pending deletion',
  restoreItem: 'Restore %{name}',
  restoreAll: 'Restore all',
  deleteAll: 'Delete all',
  emptyTitle: 'Nothing to delete',
  emptyMessage: 'Items you mark for deletion wait here until you confirm.',
  emptyAction: 'Browse photos',
  confirmTitle: { one: 'Delete %{count} item?', other: 'Delete %{count} items?' },
  effect: {
    recoverable: {
      one: 'It moves to Recently Deleted in Photos, on every device that shares your iCloud library.',
      other:
        'They move to Recently Deleted in Photos, on every device that shares your iCloud library.',
    },
    permanent: {
      one: 'It is deleted permanently and can’t be recovered.',
      other: 'They are deleted permanently and can’t be recovered.',
    },
  },
  confirmMessage: {
    one: '%{effect} Your phone will ask you once more.',
    other: '%{effect} Your phone will ask you %{count} more times.',
  },
  photosAndVideos: '%{photos}, %{videos}',
  favoriteCount: { one: 'Includes %{count} favorite', other: 'Includes %{count} favorites' },
  deleted: { one: 'Deleted %{count} item', other: 'Deleted %{count} items' },
  deletedButListed: 'Deleted. This list will catch up once it can be saved.',
  notDeleted: 'Nothing was deleted. Your items are still pending.',
  partlyDeleted: {
    one: 'Deleted %{count} item. The rest are still pending.',
    other: 'Deleted %{count} items. The rest are still pending.',
  },
};
