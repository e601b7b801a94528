import type {Receipt} from 'core/access/entitlement';
import type {SyncClient} from 'core/sync/protocol';

/** Gives the client for a buyer's space. It sends nothing until it is called. */
export type Cloud = (receipt: Receipt) => SyncClient;
