import type { discover as english } from '../en/discover';

export const discover: typeof english = {
  libraryTitle: '我的图库',
  summaryError: '统计数据未能加载。',
  progress: '整理进度',
  countries: { one: '国家/地区', other: '国家/地区' },
  cities: { one: '城市', other: '城市' },
  freed: '已释放空间',
  whatsNew: '新功能',
  popupTitle: '留光的新功能',
  version: '版本 %{version}',
  continue: '继续',
};
