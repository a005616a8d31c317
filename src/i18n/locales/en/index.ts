import { access } from './access';
import { albums } from './albums';
import { analysis } from './analysis';
import { camera } from './camera';
import { cleanup } from './cleanup';
import { common } from './common';
import { culling } from './culling';
import { discover } from './discover';
import { grid } from './grid';
import { home } from './home';
import { pending } from './pending';
import { places } from './places';
import { review } from './review';
import { search } from './search';
import { settings } from './settings';
import { similar } from './similar';
import { viewer } from './viewer';

export const en = {
  access,
  albums,
  analysis,
  camera,
  cleanup,
  common,
  culling,
  discover,
  grid,
  home,
  pending,
  places,
  review,
  search,
  settings,
  similar,
  viewer,
};
