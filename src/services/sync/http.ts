import type {Receipt} from 'core/access/entitlement';
import {encodeChange} from 'core/sync/change';
import {CALL_TIMEOUT_MS} from 'core/sync/limits';
import {pullReplySchema, pushReplySchema, SyncError} from 'core/sync/protocol';
import type {SyncClient, SyncFailure} from 'core/sync/protocol';
import * as z from 'zod';

/** A push of which no record was taken still answers for each. */
const NONE_TAKEN = 422;

const eraseReplySchema = z.object({status: z.literal('erased')});

function failureOf(status: number, reply: unknown): SyncFailure {
  if (status === 401 || status === 403) {
    return 'refused';
  }
  if (status === 408 || status === 429 || status >= 500) {
    return 'unreachable';
  }
  const {error} = Object(reply);
  return error === 'erased' || error === 'full' ? error : 'incompatible';
}

export function createHttpSyncClient(
  address: string,
  receipt: Receipt,
): SyncClient {
  async function call<Reply>(
    schema: z.ZodType<Reply>,
    method: string,
    path: string,
    body?: string,
  ): Promise<Reply> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), CALL_TIMEOUT_MS);
    try {
      const response = await fetch(`${address.replace(/\/+$/, '')}${path}`, {
        method,
        body,
        signal: abort.signal,
        headers: {
          Authorization: `Bearer ${receipt.store}:${receipt.token}`,
          'Content-Type': 'application/json',
        },
      });
      if (!response.ok && response.status !== NONE_TAKEN) {
        const reply: unknown = await response.json().catch(() => null);
        throw new SyncError(failureOf(response.status, reply));
      }
      // What is not JSON, such as a hall's Wi-Fi sign-in page, counts as no network.
      const parsed = schema.safeParse(await response.json());
      if (!parsed.success) {
        throw new SyncError('incompatible');
      }
      return parsed.data;
    } catch (error) {
      throw error instanceof SyncError ? error : new SyncError('unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    push(changes, epoch) {
      const fields = [`"changes":[${changes.map(encodeChange).join()}]`];
      if (epoch) {
        fields.push(`"epoch":${JSON.stringify(epoch)}`);
      }
      return call(pushReplySchema, 'POST', '/v1/push', `{${fields.join()}}`);
    },
    pull(since) {
      const query = since ? `${since.stamp}&epoch=${since.epoch}` : '0';
      return call(pullReplySchema, 'GET', `/v1/pull?since=${query}`);
    },
    async erase() {
      await call(eraseReplySchema, 'DELETE', '/v1/space');
    },
  };
}
