import type { access as english } from '../en/access';

export const access: typeof english = {
  title: '留下值得留的照片',
  browseTitle: '回看每一年',
  browseMessage: '留光需要访问图库，才能按日期和地点展示照片。',
  privacyTitle: '只留在你的手机上',
  privacyMessage: '不上传、不追踪，也无需账号。',
  controlTitle: '删什么由你决定',
  controlMessage: '你确认两次后，才会真正删除。',
  allow: '允许访问',
  deniedTitle: '留光看不到你的照片',
  deniedMessage: '请在“设置”中允许访问照片。可以开放整个图库，也可以只选几张。',
  requestError: '手机没有响应，请重试。',
  limitedMessage: '仅显示你选中的照片',
  changeSelection: '更改',
  progress: {
    listing: '正在读取图库 · %{done} / %{total}',
    details: '正在读取详情 · %{done} / %{total}',
  },
  syncError: '未能完整读取图库。',
  syncDiskFull: '存储空间已满，暂不更新，但仍可删除。',
};
