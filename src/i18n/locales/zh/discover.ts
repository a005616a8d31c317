import type { discover as english } from '../en/discover';

export const discover: typeof english = {
  libraryTitle: '我的图库',
  progress: '整理进度',
  countries: '国家/地区',
  cities: '城市',
  freed: '已释放空间',
  whatsNew: '新功能',
  popupTitle: '留光的新功能',
  version: '版本 %{version}',
  continue: '继续',
};
