import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DOCUMENT_NOTICE_DAYS, type Body, type DocumentRef } from '@tallyrun/contract';
import { AlertsService } from '../alerts/alerts.service';
import { Refusal, visible } from '../http/refusal';
import { MediaService } from '../media/media.service';
import { lockWorker } from '../members/lock-worker';
import type { Actor, Caller } from '../platform/actor';
import { Sweeps } from '../platform/sweeps';
import { findDocument, insertDocument, listExpiring } from './documents.repository';

@Injectable()
export class DocumentsService {
  constructor(
    private readonly media: MediaService,
    private readonly alerts: AlertsService,
    sweeps: Sweeps,
  ) {
    sweeps.forEachCompany((actor) => this.alertOfExpiry(actor));
  }

  async add(
    caller: Caller,
    memberId: string,
    { id = randomUUID(), ...document }: Body<'addDocument'>,
  ): Promise<DocumentRef> {
    caller.mustBeOwnerOr(memberId);
    if ((await lockWorker(caller, memberId)).status === 'former')
      throw new Refusal('worker_unavailable');
    await this.media.attach(caller, document.fileKey, memberId, 'document');
    await insertDocument(caller.db, { ...document, id, memberId, createdAt: caller.now });
    await this.alertOfExpiry(caller, id);
    caller.announce('members', memberId);
    return visible(await findDocument(caller.db, id));
  }

  async delete(caller: Caller, id: string): Promise<DocumentRef> {
    const document = visible(await findDocument(caller.db, id));
    await lockWorker(caller, document.memberId);
    // The document's row goes with its file's.
    await this.media.erase(caller, document.fileKey);
    await this.alerts.clear(caller, 'document_expiring', id);
    caller.announce('members', document.memberId);
    return document;
  }

  private async alertOfExpiry(actor: Actor, only?: string): Promise<void> {
    const { db, today } = actor;
    const expiring = await listExpiring(db, today.date, DOCUMENT_NOTICE_DAYS, only);
    for (const { id, memberId, kind, expiresAt } of expiring) {
      // Read again under its worker's lock, or one deleted meanwhile would keep its alert for ever.
      await lockWorker(actor, memberId);
      if (!(await findDocument(db, id))) continue;
      const values = { documentKind: kind, date: expiresAt ?? today.date };
      await this.alerts.raise(actor, {
        kind: 'document_expiring',
        subjectId: id,
        memberId,
        values,
      });
    }
  }
}
