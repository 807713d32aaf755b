import type { Database } from 'better-sqlite3';

import { getBandCue } from '@/core/sceneCues';
import type { AiRequest } from '@/core/schemas/ai';
import type { Band, Short, TestPack, TypePortrait } from '@/core/schemas/content';
import type { SceneCue } from '@/core/schemas/records';
import { getBandShorts } from '@/core/shorts';
import { findAnswerTopic, type SupportTopic } from '@/core/support';
import { getPublishedContent } from '@/server/content/publishedContent';
import { getStatement } from '@/server/database/statements';
import { ApiError } from '@/server/http/ApiError';

/** What the most recently published pack with a label says about it. */
interface PublishedBand extends Pick<Band, 'label' | 'meaning' | 'support'> {
  scaleName: string;
  cue: SceneCue;
  shorts: Pick<Short, 'kind' | 'body' | 'confronts'>[];
}

export interface ResolvedBand extends PublishedBand {
  /** The topic that one answer in the band's scale can raise. A label does not show whether it did. */
  answerTopic?: SupportTopic;
}

/** An AI request in which published content has replaced the client's strings. */
export interface ResolvedRequest {
  area: AiRequest['area'];
  bands: ResolvedBand[];
  portrait?: TypePortrait;
}

/** Rows are never deleted, so the labels of earlier revisions stay valid. */
export function savePublishedBands(database: Database, pack: TestPack): void {
  const upsertBand = getStatement(
    database,
    'INSERT OR REPLACE INTO published_bands (area_id, label, band_json) VALUES (?, ?, ?)',
  );
  for (const category of pack.categories) {
    for (const band of category.bands) {
      const { label, meaning, support } = band;
      const shorts = getBandShorts(pack, { category, band }).map(({ kind, body, confronts }) => ({
        kind,
        body,
        confronts,
      }));
      const cue = getBandCue(category, band);
      const publishedBand: PublishedBand = { label, meaning, support, scaleName: category.name, cue, shorts };
      upsertBand.run(pack.test.areaId, label, JSON.stringify(publishedBand));
    }
  }
}

export function listTypePortraits(database: Database): TypePortrait[] {
  return getPublishedContent(database).packs.flatMap(({ test }) => test.types);
}

/** Matches by `scaleName`, so that it also serves the labels of earlier revisions. */
function findScaleAnswerTopic(packs: TestPack[], scaleName: string): SupportTopic | undefined {
  return packs
    .flatMap(({ categories, items }) =>
      categories.filter(({ name }) => name === scaleName).map(({ id }) => findAnswerTopic(items, id)),
    )
    .find(Boolean);
}

/** Throws `invalid_request` for a label or a type code that no published pack holds. */
export function resolveRequest(
  database: Database,
  { area, bandLabels, typeCode }: AiRequest,
): ResolvedRequest {
  const selectBand = getStatement<{ band_json: string }>(
    database,
    'SELECT band_json FROM published_bands WHERE area_id = ? AND label = ?',
  );
  const areaPacks = getPublishedContent(database).packs.filter(({ test }) => test.areaId === area);
  const bands = bandLabels.map((label, index): ResolvedBand => {
    const row = selectBand.get(area, label);
    if (!row)
      throw new ApiError('invalid_request', `no such band label in area ${area}`, `bandLabels.${index}`);
    const band: PublishedBand = JSON.parse(row.band_json);
    return { ...band, answerTopic: findScaleAnswerTopic(areaPacks, band.scaleName) };
  });
  const portrait = listTypePortraits(database).find(({ code }) => code === typeCode);
  if (typeCode && !portrait) throw new ApiError('invalid_request', 'no such published type', 'typeCode');
  return { area, bands, portrait };
}
