import { CREATE_ASSETS } from './001-assets';
import { CREATE_USER_STATE } from './002-userState';
import { CREATE_ALBUMS } from './003-albums';
import { CREATE_ANALYSIS } from './004-analysis';
import { CREATE_GROUPS } from './005-groups';
import { CREATE_PLACES } from './006-places';
import { CREATE_SEARCH } from './007-search';
import { CREATE_CULLING } from './008-culling';

/** Migration N sets `user_version` to N. A released migration is never edited: append a new one. */
export const MIGRATIONS: readonly string[] = [
  CREATE_ASSETS,
  CREATE_USER_STATE,
  CREATE_ALBUMS,
  CREATE_ANALYSIS,
  CREATE_GROUPS,
  CREATE_PLACES,
  CREATE_SEARCH,
  CREATE_CULLING,
];
