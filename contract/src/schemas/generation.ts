import { z } from 'zod';
import { MAX_QUERY_LENGTH } from '../vocabulary';
import { city } from './catalogue';
import { language } from './common';

export const gazetteerPlace = z.object({
  id: z.int().describe('The GeoNames id.'),
  name: z.string(),
  region: z.string(),
  countryCode: z.string(),
  countryName: z.string(),
});
export type GazetteerPlace = z.infer<typeof gazetteerPlace>;

/** Places that are not in the curated catalogue. */
export const placeList = z.object({ places: z.array(gazetteerPlace) });
export type PlaceList = z.infer<typeof placeList>;

export const generateRequest = z.object({
  name: z.string().min(1).max(MAX_QUERY_LENGTH),
  lang: language.default('en'),
  placeId: z.int32().positive().optional(),
});
export type GenerateRequest = z.infer<typeof generateRequest>;

export const generateReply = z.object({ city });
export type GenerateReply = z.infer<typeof generateReply>;

export const quota = z.object({ left: z.int(), limit: z.int(), period: z.enum(['month', 'day']) });
export type Quota = z.infer<typeof quota>;
