import type { home as english } from '../en/home';

export const home: typeof english = {
  modes: { year: '年', month: '月', day: '日', journal: '日记', expanded: '展开' },
  recent: '最近',
  largeFiles: '大文件',
  similar: '相似',
  space: '空间',
  pending: '待删除 · %{count}',
  progress: '已整理 %{percent}%，继续整理',
  search: '搜索',
  camera: '拍摄助手',
  emptyTitle: '还没有照片',
  emptyMessage: '手机里的照片和视频会显示在这里。',
  emptyAction: '拍一张',
};
