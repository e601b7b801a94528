import {BACKEND_ADDRESS} from 'configuration/backend';
import {cloudAt} from './address';
import type {Cloud} from './types';

export const cloud: Cloud | null = cloudAt(BACKEND_ADDRESS);
