import {createMemorySyncClient} from './memory';
import {describeSyncClient} from './testing/contract';

const behaving = behaviour => () =>
  Object.assign(createMemorySyncClient(), {behaviour});

// The backend's tests run the same suite on the HTTP client.
describeSyncClient({
  paying: behaving('succeed'),
  refused: behaving('refuse'),
  stalled: behaving('timeOut'),
});
