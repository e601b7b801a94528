import {decodeChange, encodeChange, recordKey} from './change';
import type {Change, RecordRef, Revision} from './change';
import {BLANK_LEDGER, queued, unpark, type Ledger} from './ledger';
import {
  MAX_RECORD_BYTES,
  MAX_RECORDS_A_CALL,
  PAGE_BYTES,
  utf8Length,
} from './limits';
import {covers, mergeChanges} from './merge';
import {isTaken, type PullReply, type SyncClient} from './protocol';
import {capStamps} from './stamps';

export interface HeldRecord extends Revision {
  deleted: boolean;
}

/** A device's own data, as sync sees it. */
export interface Replica {
  /** Finished games, custom profiles, the signature and deletions. */
  list(): HeldRecord[];
  isLive(gameId: string): boolean;
  /**
   * Replaces a record, with no other change in between, and resolves to the
   * result once it is stored. A live or unreadable game is left alone, and gives null.
   */
  revise(
    ref: RecordRef,
    next: (held: Change | null) => Change | null,
  ): Promise<Change | null>;
}

export interface Exchange {
  client: SyncClient;
  replica: Replica;
  ledger: Ledger;
  saveLedger(ledger: Ledger): void;
  /** Runs before each step. It throws to end the exchange. */
  checkpoint(): void;
  /** By record key, revisions that were turned down. Added to, and not sent again. */
  refused: Map<string, number>;
}

class Round {
  private ledger: Ledger;

  constructor(private readonly parts: Exchange) {
    this.ledger = unpark(parts.ledger, id => parts.replica.isLive(id));
  }

  private save(ledger: Ledger): void {
    this.parts.checkpoint();
    this.ledger = ledger;
    this.parts.saveLedger(ledger);
  }

  private async applyPage({changes, cursor}: PullReply): Promise<void> {
    // In a new epoch nothing is known to be on the server.
    const sameEpoch = this.ledger.cursor?.epoch === cursor.epoch;
    const before = sameEpoch ? this.ledger : BLANK_LEDGER;
    const after = before.cursor?.stamp ?? 0;
    const shared = {...before.shared};
    const parked = new Map(Object.entries(before.parked));
    let {unreadableAfter} = before;
    for (const json of changes) {
      this.parts.checkpoint();
      const change = decodeChange(json);
      if (!change) {
        unreadableAfter = Math.min(after, unreadableAfter ?? after);
        continue;
      }
      const merged = await this.parts.replica.revise(change, held =>
        mergeChanges(held, change),
      );
      if (!merged) {
        parked.set(change.id, parked.get(change.id) ?? after);
      } else if (covers(change, merged)) {
        shared[recordKey(change)] = merged.updatedAt;
      } else {
        delete shared[recordKey(change)];
      }
    }
    this.save({
      cursor,
      shared,
      parked: Object.fromEntries(parked),
      unreadableAfter,
    });
  }

  /** Gives the server's time. */
  async pull(): Promise<number> {
    for (;;) {
      this.parts.checkpoint();
      const page = await this.parts.client.pull(this.ledger.cursor);
      await this.applyPage(page);
      if (!page.more) {
        return page.now;
      }
    }
  }

  private async send(batch: Change[]): Promise<void> {
    if (batch.length === 0) {
      return;
    }
    this.parts.checkpoint();
    const {cursor} = this.ledger;
    const reply = await this.parts.client.push(batch, cursor?.epoch);
    const shared = {...this.ledger.shared};
    batch.forEach((change, at) => {
      if (isTaken(reply.results[at])) {
        shared[recordKey(change)] = change.updatedAt;
      } else {
        this.parts.refused.set(recordKey(change), change.updatedAt);
      }
    });
    // A push need not be pulled back if the server has nothing else that is new.
    const alone =
      cursor?.epoch === reply.cursor.epoch &&
      cursor.stamp === reply.previous &&
      !reply.results.includes('merged');
    this.save({
      ...this.ledger,
      shared,
      cursor: alone ? reply.cursor : cursor,
    });
  }

  private async pushRecords(refs: RecordRef[], now: number): Promise<void> {
    let batch: Change[] = [];
    let batchBytes = 0;
    for (const ref of refs) {
      this.parts.checkpoint();
      // The cap is stored before it is sent, so a repeated push is the same push.
      const change = await this.parts.replica.revise(
        ref,
        held => held && capStamps(held, now),
      );
      if (!change) {
        continue;
      }
      const bytes = utf8Length(encodeChange(change));
      if (bytes > MAX_RECORD_BYTES) {
        this.parts.refused.set(recordKey(change), change.updatedAt);
        continue;
      }
      const full = batch.length === MAX_RECORDS_A_CALL;
      if (full || batchBytes + bytes > PAGE_BYTES) {
        await this.send(batch);
        batch = [];
        batchBytes = 0;
      }
      batch.push(change);
      batchBytes += bytes;
    }
    await this.send(batch);
  }

  async push(now: number): Promise<void> {
    const {replica, refused} = this.parts;
    const waiting = queued(this.ledger, replica.list()).filter(
      record => refused.get(recordKey(record)) !== record.updatedAt,
    );
    // Deletions go first and apart, since they make room in a full space.
    for (const deletions of [true, false]) {
      const refs = waiting.filter(({deleted}) => deleted === deletions);
      await this.pushRecords(refs, now);
    }
  }
}

/** Pulls everything new, then pushes the queue. It can be cut off at any point. */
export async function exchange(parts: Exchange): Promise<void> {
  const round = new Round(parts);
  await round.push(await round.pull());
}
