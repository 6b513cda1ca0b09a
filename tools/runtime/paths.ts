import { join, resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const DEV_DIRECTORY = join(ROOT_DIRECTORY, 'dev');
export const CACHE_DIRECTORY = join(ROOT_DIRECTORY, '.cache');
