import { HOUR_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { fileTypeFromFile } from 'file-type';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { Config } from '#config/config';
import { Refusal, type Reason } from '#errors/refusal';
import { Clock } from '#services/clock';
import { abandonUpload, chunksOf } from './uploadStream';

export interface FileKind {
  /** Under the media folder. */
  folder: string;
  limitMegabytes: number;
  /** Judged by the file's content, whatever it was called. */
  extensions: string[];
  wrongType: (extension: string | undefined) => Reason;
  /** Gives what to store in place of the file as it came, or refuses it. */
  rewrite?: (path: string) => Promise<Buffer>;
  /** For a `rewrite` that changes the format. */
  storedExtension?: string;
}

export interface StoredFile {
  fileName: string;
  bytes: number;
}

const ARRIVING = 'arriving';

/** Well past the time after which the server gives up on a request. */
export const LONGEST_UPLOAD_MS = 2 * HOUR_MS;

/** The files under the media folder. None is in its place until it is whole and has been checked. */
@Injectable()
export class MediaFiles {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config
  ) {}

  /** Streams the upload to disk. If that fails, or `record` does, no file is left. */
  async receive<Result>(
    upload: IncomingMessage,
    kind: FileKind,
    record: (file: StoredFile) => Promise<Result>
  ): Promise<Result> {
    const file = await this.store(upload, kind, randomUUID());
    try {
      return await record(file);
    } catch (error) {
      await this.remove(kind, file.fileName);
      throw error;
    }
  }

  /** Treats a stored file as a new upload would be treated. It keeps its name, and is never half written. */
  async rewriteStored(kind: FileKind, fileName: string): Promise<void> {
    if (!kind.rewrite) return;
    const path = this.pathOf(kind, fileName);
    const arriving = await this.newArrivingPath();
    await writeFile(arriving, await kind.rewrite(path), { flush: true });
    await rename(arriving, path);
  }

  pathOf({ folder }: FileKind, fileName: string): string {
    return join(this.config.mediaDir, folder, fileName);
  }

  remove(kind: FileKind, fileName: string): Promise<void> {
    return rm(this.pathOf(kind, fileName), { force: true });
  }

  /** Clears away what a server left that was killed in the middle of an upload. */
  async removeAbandoned(): Promise<void> {
    const folder = await this.folder(ARRIVING);
    for (const name of await readdir(folder)) {
      const begunAt = new Date(Number.parseInt(name, 10));
      if (begunAt < this.clock.ago(LONGEST_UPLOAD_MS)) {
        await rm(join(folder, name), { force: true });
      }
    }
  }

  /** For a caller that keeps track of the file itself. `name` has no extension. */
  async store(upload: IncomingMessage, kind: FileKind, name: string): Promise<StoredFile> {
    const arriving = await this.newArrivingPath();
    try {
      await writeFile(arriving, chunksOf(upload, kind.limitMegabytes), { flush: true });
      const type = await fileTypeFromFile(arriving);
      if (!type || !kind.extensions.includes(type.ext)) {
        throw new Refusal(kind.wrongType(type?.ext));
      }
      if (kind.rewrite) await writeFile(arriving, await kind.rewrite(arriving), { flush: true });

      const fileName = `${name}.${kind.storedExtension ?? type.ext}`;
      const file = { fileName, bytes: (await stat(arriving)).size };
      await rename(arriving, join(await this.folder(kind.folder), file.fileName));
      return file;
    } catch (error) {
      await rm(arriving, { force: true });
      return abandonUpload(upload, error);
    }
  }

  private async newArrivingPath(): Promise<string> {
    return join(await this.folder(ARRIVING), `${this.clock.now().getTime()}-${randomUUID()}`);
  }

  private async folder(name: string): Promise<string> {
    const path = join(this.config.mediaDir, name);
    await mkdir(path, { recursive: true });
    return path;
  }
}
