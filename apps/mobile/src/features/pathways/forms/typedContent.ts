import { problem, requiredNoteSchema } from '@mendalong/shared/contracts/fields';
import { contentItemSchema, type ContentItem } from '@mendalong/shared/contracts/pathways';
import { uploadedVideoSchema, type UploadedVideo } from '@mendalong/shared/contracts/uploads';
import { parseCaptions } from '@mendalong/shared/rules/captions';
import { readFineDecimal, roundTo } from '@mendalong/shared/rules/numbers';
import { writeWebVtt, type Caption } from '@mendalong/shared/rules/webVtt';
import { z } from 'zod';
import { typedNumber } from '#components/ui/typedNumbers.ts';
import { toTypedDay, typedDaySchema } from './typedValues';

export const typedArticleSchema = contentItemSchema.extend({ releaseDayOffset: typedDaySchema });
export type TypedArticle = z.input<typeof typedArticleSchema>;

const secondSchema = typedNumber(readFineDecimal).pipe(
  z.number(problem('captionSecondOutOfRange')).min(0).max(7200)
);

const typedCueSchema = z
  .object({ start: secondSchema, end: secondSchema, text: requiredNoteSchema })
  .refine(({ start, end }) => end > start, { path: ['end'], ...problem('captionEndsEarly') });

export const typedVideoSchema = typedArticleSchema
  .extend({
    file: uploadedVideoSchema.nullable(),
    steps: z.array(z.object({ text: requiredNoteSchema })),
    cues: z.array(typedCueSchema),
  })
  .transform(({ file, steps, cues, ...item }) => ({
    ...item,
    mediaId: file?.mediaId ?? null,
    steps: steps.map((step) => step.text),
    captions: writeWebVtt(cues),
  }))
  .pipe(contentItemSchema);
export type TypedVideo = z.input<typeof typedVideoSchema>;

export function toTypedArticle(item: ContentItem): TypedArticle {
  return {
    ...item,
    pictures: item.pictures ?? [],
    releaseDayOffset: toTypedDay(item.releaseDayOffset),
  };
}

export function toTypedVideo(item: ContentItem, videos: UploadedVideo[]): TypedVideo {
  return {
    ...toTypedArticle(item),
    file: videos.find(({ mediaId }) => mediaId === item.mediaId) ?? null,
    steps: item.steps.map((text) => ({ text })),
    cues: parseCaptions(item.captions).map(toTypedCue),
  };
}

export function toTypedCue({ start, end, text }: Caption): z.input<typeof typedCueSchema> {
  return { start: String(roundTo(start, 3)), end: String(roundTo(end, 3)), text };
}

/** Leaves out any caption that is only half typed. */
export function captionsSoFar(cues: TypedVideo['cues']): string {
  return writeWebVtt(cues.flatMap((cue) => typedCueSchema.safeParse(cue).data ?? []));
}
