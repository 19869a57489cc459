import { randomUUID } from 'node:crypto';
import { Injectable, StreamableFile } from '@nestjs/common';
import type { Answer, Query } from '@tallyrun/contract';
import { Disk } from 'flydrive';
import { Refusal, visible } from '../http/refusal';
import type { Caller } from '../platform/actor';
import { deleteFile, findFile, insertFile, setReader } from './media.repository';
import { isPdf, redraw } from './pictures';

const JPEG = 'image/jpeg';
const PDF = 'application/pdf';

type FileKind = Query<'uploadMedia'>['kind'];

const pathOf = ({ company }: Caller, fileKey: string, size?: 'thumbnail') =>
  `${company.id}/${fileKey}${size ? `-${size}` : ''}`;

@Injectable()
export class MediaService {
  constructor(private readonly storage: Disk) {}

  async upload(
    caller: Caller,
    file: Buffer,
    kind: FileKind = 'photo',
  ): Promise<Answer<'uploadMedia'>> {
    const { fileKey, contentType } = await caller.tx.offConnection('upload', () =>
      this.store(caller, file, kind),
    );
    await insertFile(caller.db, {
      id: fileKey,
      memberId: caller.member.id,
      kind,
      contentType,
      createdAt: caller.now,
    });
    return { fileKey, contentType };
  }

  async download(caller: Caller, fileKey: string, size?: 'thumbnail'): Promise<StreamableFile> {
    const { contentType: type } = visible(await findFile(caller.db, fileKey));
    const bytes = await caller.tx.offConnection('download', () =>
      this.storage.getBytes(pathOf(caller, fileKey, type === JPEG ? size : undefined)),
    );
    return new StreamableFile(bytes, { type, disposition: type === PDF ? 'attachment' : 'inline' });
  }

  /** Checks a key that is about to go on a member's record, and lets that member read the file. */
  async attach(
    caller: Caller,
    fileKey: string | null | undefined,
    memberId: string,
    kind: FileKind = 'photo',
  ): Promise<void> {
    if (!fileKey) return;
    const file = visible(await findFile(caller.db, fileKey));
    if (file.kind !== kind) throw new Refusal('unsupported_file');
    if (file.memberId === memberId) return;
    if (file.memberId !== caller.member.id) throw new Refusal('access_denied');
    await setReader(caller.db, fileKey, memberId);
  }

  async erase(caller: Caller, fileKey: string): Promise<void> {
    await caller.asCompany(() => deleteFile(caller.db, fileKey));
    for (const size of [undefined, 'thumbnail'] as const) {
      caller.tx.afterCommit.push(() => this.storage.delete(pathOf(caller, fileKey, size)));
    }
  }

  eraseAll({ tx, company }: Caller): void {
    tx.afterCommit.push(() => this.storage.deleteAll(company.id));
  }

  private async store(caller: Caller, file: Buffer, kind: FileKind) {
    const fileKey = randomUUID();
    const contentType = kind === 'document' && isPdf(file) ? PDF : JPEG;
    if (contentType === PDF) {
      await this.storage.put(pathOf(caller, fileKey), file, { contentType });
    } else {
      const { photo, thumbnail } = await redraw(file);
      await Promise.all([
        this.storage.put(pathOf(caller, fileKey), photo, { contentType }),
        this.storage.put(pathOf(caller, fileKey, 'thumbnail'), thumbnail, { contentType }),
      ]);
    }
    return { fileKey, contentType };
  }
}
