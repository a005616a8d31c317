import type { review as english } from '../en/review';

export const review: typeof english = {
  title: '整理',
  progress: '当月整理进度',
  remaining: '还剩 %{count} 项',
  months: '选择月份',
  decisions: { queue: '待删除', favorite: '收藏', keep: '保留' },
  monthDoneTitle: '%{month}已整理完',
  allDoneTitle: '全部整理完毕',
  pendingMessage: '在“待删除”中确认后才会删除。',
  doneMessage: '没有等待删除的项目。',
  kept: '已保留',
  favorited: '已收藏',
  queued: '已加入待删除',
  deleted: '已删除',
  undoLast: '撤销上一张',
  openPending: '查看待删除 · %{count}',
  nextMonth: '继续整理 %{month}',
  onThisDay: '那年今日',
  yearsAgo: { one: '%{count} 年前', other: '%{count} 年前' },
};
