import { parseCatalogue, type Catalogue } from '@/domain/catalogue';

import content from './catalogue.json';

export function loadCatalogue(): Catalogue {
  return parseCatalogue(content);
}
