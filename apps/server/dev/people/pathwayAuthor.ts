import { APP_VERSION_HEADER, OLDEST_APP_VERSION } from '@mendalong/shared/contracts/appVersion';
import type {
  CreatedPathway,
  Draft,
  NewPathwayRequest,
  PathwayNaming,
} from '@mendalong/shared/contracts/drafts';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import {
  toRehearsalQuery,
  type Rehearsal,
  type RuleCondition,
} from '@mendalong/shared/contracts/rehearsal';
import {
  UPLOAD_CONTENT_TYPE,
  type UploadedPicture,
  type UploadedVideo,
} from '@mendalong/shared/contracts/uploads';
import type { Readable } from 'node:stream';
import { bodyOf, type Client, type Reply } from './client';

/** An administrator at work on one pathway. */
export class PathwayAuthor {
  readonly path: string;

  constructor(
    readonly admin: Client,
    readonly pathwayId: string
  ) {
    this.path = `/pathways/${pathwayId}`;
  }

  static async create(
    admin: Client,
    fields: Partial<NewPathwayRequest> = {}
  ): Promise<PathwayAuthor> {
    const request = { name: 'Hip replacement', treatment: '', ...fields };
    const { pathwayId } = await bodyOf(admin.post<CreatedPathway>('/pathways', request));
    return new PathwayAuthor(admin, pathwayId);
  }

  draft(): Promise<Draft> {
    return bodyOf(this.admin.get(`${this.path}/draft`));
  }

  /** Replaces the lists that are given. */
  async edit(
    lists: Partial<PathwayDefinition>,
    naming: Partial<PathwayNaming> = {}
  ): Promise<Draft> {
    const draft = await this.draft();
    await bodyOf(this.save({ ...draft, ...naming, definition: { ...draft.definition, ...lists } }));
    return this.draft();
  }

  save(draft: Draft): Promise<Reply> {
    const currentApp = this.admin.withHeaders({ [APP_VERSION_HEADER]: OLDEST_APP_VERSION });
    return currentApp.put(`${this.path}/draft`, draft);
  }

  /** The latest revision, unless `fields` say otherwise. */
  async publish(fields: object = {}): Promise<Reply> {
    const { revision } = await this.draft();
    return this.admin.post(`${this.path}/publish`, { revision, ...fields });
  }

  async editAndPublish(lists: Partial<PathwayDefinition>, fields: object = {}): Promise<void> {
    await this.edit(lists);
    await bodyOf(this.publish(fields));
  }
}

export function rehearse(
  { admin, path }: PathwayAuthor,
  condition: RuleCondition
): Promise<Rehearsal> {
  return bodyOf(admin.get(`${path}/rehearsal`, toRehearsalQuery(condition)));
}

export function uploadVideo(admin: Client, file: Buffer | Readable): Promise<Reply<UploadedVideo>> {
  return admin.withHeaders({ 'content-type': UPLOAD_CONTENT_TYPE }).post('/uploads/videos', file);
}

export function uploadPicture(admin: Client, file: Buffer): Promise<Reply<UploadedPicture>> {
  return admin.withHeaders({ 'content-type': UPLOAD_CONTENT_TYPE }).post('/uploads/pictures', file);
}

/** Begins as an MP4 file does, and holds no picture. */
export function mp4Of(bytes: number): Buffer {
  return Buffer.concat([Buffer.from('\0\0\0\x18ftypisom\0\0\0\0isomavc1')], bytes);
}
