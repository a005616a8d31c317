import { groupBy } from 'es-toolkit/array/groupBy';
import { memoize } from 'es-toolkit/function/memoize';
import { once } from 'es-toolkit/function/once';

import type { DateConventions } from './dates/dateConventions';
import { MONTH_NAMES } from './dates/numberWords';
import { parseDatePhrase } from './dates/parseDatePhrase';
import { buildGlobPeriod } from './dates/searchPeriod';
import { getEntityTerm, type Entity, type EntityName } from './entity';
import type { SearchKind } from './searchFilter';
import { getConcepts } from './synonymMap';
import { getNameKey } from './tokens';
import { getWordForms } from './wordForms';

const KIND_NAMES: Record<SearchKind, string[]> = {
  photo: ['photo', 'picture', '照片', '图片', '相片'],
  video: ['video', 'movie', '视频', '影片', '录像'],
  live: ['live photo', 'livephoto', '实况', '实况照片', '动态照片', '原况照片'],
  screenshot: ['screenshot', 'screen shot', '截图', '截屏', '屏幕截图', '屏幕快照', '萤幕截图'],
  favorite: ['favorite', 'favourite', 'fav', 'fave', 'starred', '收藏', '个人收藏', '最爱', '喜欢'],
};

/** Ignored beside other terms, so that 海边的狗 and "photos of my dog" work. */
const FILLER_WORDS = new Set([
  'show me',
  ...`a an and at from in my of on our the with taken photo photos picture pictures pic pics image images
  all any by during find for i me near search some to took we 去 请 吗 呢 吧 有没有
  的 了 和 与 及 跟 在 里 有 是 我 找 搜 看 拍 们 我们 我的 我家 上的 中的 里的 下的 里面 上面 带有 还有 以及
  一只 一条 一个 一张 一朵 一些 这个 那个 那些 那张 所有 全部 关于 有关 包含 拍的 拍摄 搜索 查找 帮我 给我
  旁边 附近 找一下 看看 显示 一起 正在 时候 照片 图片 相片`.split(/\s+/),
]);

export const KIND_ENTITIES = Object.keys(KIND_NAMES).map((id): Entity => ({
  type: 'kind',
  id: id as SearchKind,
}));

export interface Dictionary {
  /** The entities that `phraseKey` names, in the singular or the plural. */
  findNames(phraseKey: string): EntityName[];
  /** The names that begin with `phraseKey` and are longer. */
  findCompletions(phraseKey: string): EntityName[];
}

interface CountryNameFile {
  countries: Record<string, string | string[]>;
}

function buildNames(entity: Entity, names: readonly string[]): EntityName[] {
  return names.map((name) => ({ entity, name, key: getNameKey(name) }));
}

/** The names that do not depend on the library: subjects, kinds, months and countries. */
const getBuiltInNames = once((): readonly EntityName[] => {
  const countryFiles: CountryNameFile[] = [
    require('i18n-iso-countries/langs/en.json'),
    require('i18n-iso-countries/langs/zh.json'),
  ];
  return [
    ...Object.entries(KIND_NAMES).flatMap(([id, names]) =>
      buildNames({ type: 'kind', id: id as SearchKind }, names),
    ),
    ...[...getConcepts()].flatMap(([id, { en, zh, emoji = [] }]) =>
      buildNames({ type: 'subject', id }, [...en, ...zh, ...emoji]),
    ),
    ...MONTH_NAMES.flatMap((name, index) =>
      buildNames({ type: 'date', id: name, period: buildGlobPeriod({ month: index + 1 }) }, [name]),
    ),
    ...countryFiles
      .flatMap(({ countries }) => Object.entries(countries))
      .flatMap(([id, names]) => buildNames({ type: 'country', id }, [names].flat())),
  ];
});

const getBuiltInNamesByKey = once(() => {
  const namesByKey = new Map<string, EntityName[]>();
  for (const name of getBuiltInNames()) {
    namesByKey.set(name.key, [...(namesByKey.get(name.key) ?? []), name]);
  }
  return namesByKey;
});

const getBuiltInNamesByTerm = once(() =>
  groupBy(getBuiltInNames(), ({ entity }) => getEntityTerm(entity)),
);

/** Geocoders return 北京市, and people type 北京. */
const getCityNames = memoize((city: string) =>
  buildNames({ type: 'city', id: city }, [...new Set([city, city.replace(/(..)[市县区]$/, '$1')])]),
);

export function getEntityNames(entity: Entity): EntityName[] {
  if (entity.type === 'city') return getCityNames(entity.id);
  if (entity.type === 'album') return buildNames(entity, [entity.id]);
  return getBuiltInNamesByTerm()[getEntityTerm(entity)] ?? [];
}

export function isFillerWord(phraseKey: string): boolean {
  return FILLER_WORDS.has(phraseKey);
}

/**
 * Album titles are left out and match as words: as a phrase, an album called "Beach 2025" would
 * hide that year's other beach photos.
 */
export function createDictionary(
  cities: readonly string[],
  now: number,
  conventions: DateConventions,
): Dictionary {
  const cityNames = cities.flatMap(getCityNames);
  return {
    findNames(phraseKey) {
      const builtInNames = getWordForms(phraseKey)
        .map((key) => getBuiltInNamesByKey().get(key))
        .find(Boolean);
      const names = [...cityNames.filter(({ key }) => key === phraseKey), ...(builtInNames ?? [])];
      const period = parseDatePhrase(phraseKey, new Date(now), conventions);
      if (period) names.push(...buildNames({ type: 'date', id: phraseKey, period }, [phraseKey]));
      return names;
    },
    findCompletions: (phraseKey) =>
      [...cityNames, ...getBuiltInNames()].filter(
        ({ key }) => key !== phraseKey && key.startsWith(phraseKey),
      ),
  };
}
