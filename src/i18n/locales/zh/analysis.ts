import type { analysis as english } from '../en/analysis';

export const analysis: typeof english = {
  title: {
    hashing: '正在查找相似照片',
    recognizing: '正在分析照片',
    paused: '分析已暂停',
    stopped: '分析已中断',
  },
  progress: '第 %{step} 步，共 2 步 · %{finished} / %{total}',
  stoppedHint: '无法保存结果，请确认手机还有可用空间。',
  pause: '暂停分析',
  resume: '继续分析',
  skippedCount: { one: '已跳过 %{count} 项', other: '已跳过 %{count} 项' },
  skippedTitle: '已跳过的项目',
  skippedMessage: '这些项目无法分析，不会被建议删除。',
  cloudOnlyCount: { one: '%{count} 项仅存于 iCloud', other: '%{count} 项仅存于 iCloud' },
  cloudOnlyHint: '留光不会下载照片。请先在系统的“照片”应用中打开它们，然后重试。',
  failedCount: { one: '%{count} 项无法读取', other: '%{count} 项无法读取' },
  failedHint: '文件可能已损坏，或这部手机不支持其格式。',
};
