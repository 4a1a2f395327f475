import { randomInt } from 'node:crypto';

export const CODE_LIFETIME_MINUTES = 10;
export const TRIES_PER_CODE = 5;

export const randomCode = (): string => String(randomInt(1_000_000)).padStart(6, '0');
