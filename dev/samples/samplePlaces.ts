import type { KnownCity } from '@test/fakes/places/knownCities';

export interface SamplePlace {
  lat: number;
  lon: number;
  countryCode: string;
  en: { city: string; country: string };
  zh: { city: string; country: string };
}

const COUNTRY_NAMES = {
  CH: ['Switzerland', '瑞士'],
  CN: ['China', '中国'],
  DE: ['Germany', '德国'],
  FR: ['France', '法国'],
  GB: ['United Kingdom', '英国'],
  IS: ['Iceland', '冰岛'],
  IT: ['Italy', '意大利'],
  JP: ['Japan', '日本'],
  PT: ['Portugal', '葡萄牙'],
  US: ['United States', '美国'],
} as const;

function definePlace(
  city: string,
  chineseCity: string,
  countryCode: keyof typeof COUNTRY_NAMES,
  lat: number,
  lon: number,
): SamplePlace {
  const [country, chineseCountry] = COUNTRY_NAMES[countryCode];
  return {
    lat,
    lon,
    countryCode,
    en: { city, country },
    zh: { city: chineseCity, country: chineseCountry },
  };
}

/** Every sample and generated asset that has a location lies within 0.05° of one of these. */
export const SAMPLE_PLACES = {
  berlin: definePlace('Berlin', '柏林', 'DE', 52.52, 13.405),
  frankfurt: definePlace('Frankfurt', '法兰克福', 'DE', 50.111, 8.682),
  hangzhou: definePlace('Hangzhou', '杭州', 'CN', 30.259, 120.149),
  kyoto: definePlace('Kyoto', '京都', 'JP', 35.012, 135.768),
  lagos: definePlace('Lagos', '拉各斯', 'PT', 37.103, -8.673),
  lisbon: definePlace('Lisbon', '里斯本', 'PT', 38.722, -9.139),
  london: definePlace('London', '伦敦', 'GB', 51.507, -0.128),
  newYork: definePlace('New York', '纽约', 'US', 40.755, -73.986),
  paris: definePlace('Paris', '巴黎', 'FR', 48.857, 2.352),
  reykjavik: definePlace('Reykjavík', '雷克雅未克', 'IS', 64.147, -21.943),
  rome: definePlace('Rome', '罗马', 'IT', 41.903, 12.496),
  sanFrancisco: definePlace('San Francisco', '旧金山', 'US', 37.775, -122.419),
  shanghai: definePlace('Shanghai', '上海', 'CN', 31.23, 121.474),
  zermatt: definePlace('Zermatt', '采尔马特', 'CH', 46.021, 7.749),
};

export const HOME_PLACE = SAMPLE_PLACES.berlin;

/** The places as a geocoder names them in `language`. */
export function listSampleCities(language: 'en' | 'zh'): KnownCity[] {
  return Object.values(SAMPLE_PLACES).map((place) => ({ ...place, ...place[language] }));
}
