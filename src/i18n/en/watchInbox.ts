import type {TransferRefusal} from 'core/watch/transfer';

export const watchInboxText: Record<TransferRefusal, string> = {
  newer:
    'A game from your watch needs a newer version of this app. It stays on the watch, and arrives once you update.',
  damaged:
    'A game from your watch could not be read. It stays on the watch: open the watch app to send it again.',
};
