import {field} from '@nozbe/watermelondb/decorators';
import {getCaptureDay} from '@tailspan/core/catches/captureTime';
import type {CatchSummary, LocalCatch} from '../catches/localCatch';
import {defineDocumentTable, DocumentModel} from '../documentTable';

class CatchModel extends DocumentModel {
  static table = 'catches';
}

/** Complete catches, read by id. Write through `putCatches`, which maintains the summaries. */
export const catchTable = defineDocumentTable<LocalCatch>({
  modelClass: CatchModel,
  getId: ({id}) => id,
});

class CatchSummaryModel extends DocumentModel {
  static table = 'catch_summaries';

  @field('captured_at') capturedAt!: number;
  @field('capture_day') captureDay!: string;
  @field('status') status!: string;
  @field('species_code') speciesCode!: string | null;
  @field('trip_id') tripId!: string | null;
  @field('length_mm') lengthMm!: number | null;
  @field('search_text') searchText!: string;
  @field('has_location') hasLocation!: boolean;
  @field('has_thumbnail') hasThumbnail!: boolean;
  @field('has_picture') hasPicture!: boolean;
}

/** One narrow row for each visible catch, so that a list never loads overlay geometry. */
export const catchSummaryTable = defineDocumentTable<
  CatchSummary & {searchText: string},
  CatchSummaryModel
>({
  modelClass: CatchSummaryModel,
  getId: ({id}) => id,
  columns: [
    {name: 'captured_at', type: 'number', isIndexed: true},
    {name: 'capture_day', type: 'string'},
    {name: 'status', type: 'string'},
    {name: 'species_code', type: 'string', isOptional: true, isIndexed: true},
    {name: 'trip_id', type: 'string', isOptional: true, isIndexed: true},
    {name: 'length_mm', type: 'number', isOptional: true},
    {name: 'search_text', type: 'string'},
    {name: 'has_location', type: 'boolean'},
    {name: 'has_thumbnail', type: 'boolean'},
    {name: 'has_picture', type: 'boolean'},
  ],
  setColumns: (model, summary) => {
    model.capturedAt = Date.parse(summary.capturedAt);
    model.captureDay = getCaptureDay(summary);
    model.status = summary.status;
    model.speciesCode = summary.speciesCode;
    model.tripId = summary.tripId;
    model.lengthMm = summary.lengthMm;
    model.searchText = summary.searchText;
    model.hasLocation = summary.lat !== null;
    model.hasThumbnail = summary.thumbnailFileName !== null;
    model.hasPicture = summary.pictureFileName !== null;
  },
});
