import * as v from 'valibot';

import { CatalogueActivitySchema, type Activity } from './activity';
import { CountSchema, IdSchema } from './field-schemas';

const PackSchema = v.object({
  id: IdSchema,
  name: v.string(),
  description: v.string(),
  order: CountSchema,
  isCore: v.boolean(),
  premiumOnly: v.boolean(),
});

const CatalogueFileSchema = v.object({
  version: CountSchema,
  packs: v.array(PackSchema),
  activities: v.array(CatalogueActivitySchema),
});

export type Pack = v.InferOutput<typeof PackSchema>;

/** packs is sorted by Pack.order. */
export type Catalogue = { version: number; packs: Pack[]; activities: Activity[] };

/** Throws a ValiError if content does not match the catalogue format. */
export function parseCatalogue(content: unknown): Catalogue {
  const { version, packs, activities } = v.parse(CatalogueFileSchema, content);
  return {
    version,
    packs: packs.sort((first, second) => first.order - second.order),
    activities: activities.map((activity) => ({ ...activity, source: 'catalogue' })),
  };
}

export function findPack(catalogue: Catalogue, packId: string | null): Pack | undefined {
  return catalogue.packs.find((pack) => pack.id === packId);
}

export function getPackActivities(catalogue: Catalogue, packId: string): Activity[] {
  return catalogue.activities.filter((activity) => activity.packId === packId);
}

/** The tag that tells the user where an activity comes from. */
export function getSourceLabel(catalogue: Catalogue, activity: Activity): string {
  if (activity.source === 'own') return 'Yours';
  if (activity.specialMonth !== null) return 'In season';
  return findPack(catalogue, activity.packId)?.name ?? 'House menu';
}
