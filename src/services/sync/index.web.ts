import {BACKEND_ADDRESS} from 'configuration/backend';
import {cloudAt, isLoopback} from './address';
import type {Cloud} from './types';

const asked = new URLSearchParams(location.search).get('backend') ?? '';

// Loopback only, so that no link can send the preview's data to a stranger.
export const cloud: Cloud | null = cloudAt(
  isLoopback(asked) ? asked : BACKEND_ADDRESS,
);
