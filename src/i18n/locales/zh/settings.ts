import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: '设置',
  theme: '外观',
  themes: { system: '跟随系统', light: '浅色', dark: '深色' },
  language: '语言',
  languages: { system: '跟随系统', en: 'English', zh: '简体中文' },
  analysisTitle: '照片分析',
  analysisDone: '分析已完成',
  reanalyze: '重新分析',
  reanalyzeTitle: '重新分析全部照片？',
  reanalyzeMessage:
    '相似照片和搜索结果会随分析逐步恢复。你的选择、待删除项目和整理进度都不受影响。',
  privacyTitle: '哪些信息会离开手机',
  privacy: {
    photos: {
      title: '照片绝不上传',
      message: '照片只在这部手机上读取和分析。无需账号，也没有任何追踪。',
    },
    places: {
      title: '大致位置',
      message: '为了显示地名，照片的位置会先降低到约 1 公里的精度，再发送给系统的地名查询服务。',
    },
    map: {
      title: '你查看的地图范围',
      message: '联网时，“足迹”会向 Apple 地图或 Google 地图请求这一区域的地图。',
    },
  },
  permissions: '权限',
  licenses: '开源许可',
  licensesIntroduction:
    '留光使用了以下开源软件。陆地轮廓来自公有领域的 Natural Earth。Android 版依据 Google 的条款使用 ML Kit 进行识别。',
  packageCount: { one: '%{count} 个软件包', other: '%{count} 个软件包' },
  licensedPackages: '使用此许可的软件',
};
