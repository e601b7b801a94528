import {createLocalLink} from './local';
import type {WatchLink} from './types';

// The phone's and the watch's pages of one origin reach each other while both are open.
const channel = new BroadcastChannel('watch-link');
const link = createLocalLink(delivery => channel.postMessage(delivery));
channel.onmessage = ({data}) => link.receive(data);
channel.postMessage('hello');

export const watchLink: WatchLink | null = link;
