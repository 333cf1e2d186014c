import {nanoid} from 'nanoid';

import type {SqlBoolean} from './tables';

let lastTimestampMs = 0;

export function createId(): string {
  return nanoid();
}

/** A `createdAt` value. Each is later than the previous one, so rows sort in creation order. */
export function createTimestamp(): string {
  lastTimestampMs = Math.max(Date.now(), lastTimestampMs + 1);
  return new Date(lastTimestampMs).toISOString();
}

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}
