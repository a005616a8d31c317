import type { grid as english } from '../en/grid';

export const grid: typeof english = {
  queued: { one: '已将 %{count} 项加入待删除', other: '已将 %{count} 项加入待删除' },
  nothingQueued: '没有新的项目可加入待删除',
  restored: { one: '已恢复 %{count} 项', other: '已恢复 %{count} 项' },
  favorited: { one: '已收藏 %{count} 项', other: '已收藏 %{count} 项' },
  unfavorited: { one: '已取消收藏 %{count} 项', other: '已取消收藏 %{count} 项' },
  select: '选择',
  selectAll: '全选',
  selectSection: '全选%{title}',
  selectedCount: '已选 %{count} 项',
  cancelSelection: '取消选择',
  queue: '加入待删除',
  restore: '恢复',
  favorite: '收藏',
  unfavorite: '取消收藏',
  addToAlbum: '添加到相册',
  pendingMark: '待删除',
  scrubber: '跳转到日期',
  showAll: '查看全部 %{count} 项',
  emptyTitle: '这里还没有内容',
  emptyMessage: '符合条件的照片和视频会自动出现在这里。',
};
