import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: '留光',
  back: '返回',
  cancel: '取消',
  close: '关闭',
  done: '完成',
  notNow: '暂不',
  retry: '重试',
  undo: '撤销',
  clear: '清除',
  loading: '加载中',
  openSettings: '打开设置',
  today: '今天',
  yesterday: '昨天',
  itemCount: { one: '%{count} 项', other: '%{count} 项' },
  photoCount: { one: '%{count} 张照片', other: '%{count} 张照片' },
  videoCount: { one: '%{count} 个视频', other: '%{count} 个视频' },
  sizeUnknown: '大小未知',
  sizeCounting: '正在统计大小…',
  sizeStillCounting: '%{size}，仍在统计',
  kind: { photo: '照片', video: '视频', live: '实况照片', screenshot: '截图' },
  kinds: { photo: '照片', video: '视频', live: '实况照片', screenshot: '截图' },
  tabs: { index: '照片', albums: '相册', cleanup: '清理', footprints: '足迹', discover: '发现' },
  loadErrorTitle: '加载失败',
  loadErrorMessage: '你的照片没有受到影响，请稍后重试。',
  saveError: '更改未能保存，请重试。',
  diskFullError: '手机存储空间已满，更改未能保存。',
  failure: {
    diskFull: {
      title: '手机存储空间已满',
      message: '留光暂时无法保存任何内容。请在系统设置中腾出一些空间后重试。',
    },
    damaged: {
      title: '留光的数据已损坏',
      message:
        '你的照片没有受到影响。如果重试无效，重新安装留光可以重建索引，但待删除列表和整理进度会丢失。',
    },
    newerVersion: {
      title: '请更新留光',
      message: '你的数据由更新的版本保存，更新应用后即可打开。数据没有任何改动。',
    },
    unknown: { title: '出了点问题', message: '你的照片和整理记录都完好无损。' },
  },
  notFoundTitle: '页面不存在',
  notFoundMessage: '这个链接在留光中没有对应的页面。',
  goHome: '前往照片',
};
