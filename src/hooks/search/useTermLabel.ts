import { LEAP_YEAR } from '@/domain/search/dates/absoluteDates';
import type { SearchPeriod } from '@/domain/search/dates/searchPeriod';
import type { Entity } from '@/domain/search/entity';
import type { QueryTerm } from '@/domain/search/queryTerms';
import { getConceptName } from '@/domain/search/synonymMap';
import { joinTokens } from '@/domain/search/tokens';
import { useLocale } from '@/i18n/LocaleProvider';

/** Says how a term was read: "kitty" is labelled "Cat", and "last year" with the year. */
export function useTermLabel(term: QueryTerm): { label: string; type: Entity['type'] | 'text' } {
  const { t, language, formatDate, formatDayRange } = useLocale();
  const [entityName] = term.names;
  if (!entityName || term.isPrefix) return { label: joinTokens(term.tokens), type: 'text' };

  function formatDateGlob(glob: string): string {
    const [year, month, day] = glob.split('-');
    const hasYear = year !== '*';
    const yearMonth = `${hasYear ? year : LEAP_YEAR}-${month}`;
    if (month === '*') return `${year}`;
    if (day === '*') return formatDate(yearMonth, hasYear ? 'longMonth' : 'monthName');
    return formatDate(`${yearMonth}-${day}`, hasYear ? 'shortDate' : 'monthDay');
  }

  function formatPeriod(period: SearchPeriod): string {
    if (period.type === 'season') return t(`search.seasons.${period.season}`);
    return period.type === 'range' ? formatDayRange(period) : formatDateGlob(period.glob);
  }

  const { entity, name } = entityName;
  const { type } = entity;
  switch (entity.type) {
    case 'subject':
      return { type, label: getConceptName(entity.id, language) };
    case 'kind':
      return {
        type,
        label: t(entity.id === 'favorite' ? 'search.favorites' : `common.kinds.${entity.id}`),
      };
    case 'date':
      return { type, label: formatPeriod(entity.period) };
    default:
      return { type, label: name };
  }
}
