import type { pending as english } from '../en/pending';

export const pending: typeof english = {
  title: '待删除',
  restoreItem: '恢复 %{name}',
  restoreAll: '全部恢复',
  deleteAll: '全部删除',
  emptyTitle: '没有待删除的内容',
  emptyMessage: '标记删除的内容会在这里等你确认。',
  emptyAction: '浏览照片',
  confirmTitle: { one: '删除 %{count} 项？', other: '删除 %{count} 项？' },
  effect: {
    recoverable: {
      one: '此项目会移到“照片”的“最近删除”，共用同一 iCloud 图库的设备都会同步。',
      other: '这些项目会移到“照片”的“最近删除”，共用同一 iCloud 图库的设备都会同步。',
    },
    permanent: { one: '此项目会被永久删除，无法恢复。', other: '这些项目会被永久删除，无法恢复。' },
  },
  confirmMessage: {
    one: '%{effect}系统还会请你再确认一次。',
    other: '%{effect}系统还会请你再确认 %{count} 次。',
  },
  photosAndVideos: '%{photos}，%{videos}',
  favoriteCount: { one: '其中 %{count} 项已收藏', other: '其中 %{count} 项已收藏' },
  deleted: { one: '已删除 %{count} 项', other: '已删除 %{count} 项' },
  deletedButListed: '已删除，列表稍后会更新。',
  notDeleted: '没有删除，项目仍在“待删除”中。',
  partlyDeleted: {
    one: '已删除 %{count} 项，其余仍在待删除中。',
    other: '已删除 %{count} 项，其余仍在待删除中。',
  },
};
