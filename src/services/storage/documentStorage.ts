import type * as v from 'valibot';

import { parseValue } from '../../domain/validation/parseValue';
import type { KeyValueStorage } from '../../ports/keyValueStorage';

const FORMAT_VERSION = 1;
const QUARANTINE_PREFIX = 'damaged/';

export type StorageProblem = 'full' | 'damaged';

/** Versioned JSON documents under a common key prefix. */
export interface DocumentStorage {
  /**
   * Resolves to null when `key` is absent or damaged. A damaged value is reported and moved under
   * `damaged/` in this scope, so a later write cannot destroy it.
   */
  read<Value>(key: string, schema: v.GenericSchema<unknown, Value>): Promise<Value | null>;
  /** Reports the failure and rejects when the value cannot be stored. */
  write(key: string, value: unknown): Promise<void>;
  /** For expendable data: resolves to false, and reports nothing, when the value cannot be stored. */
  tryWrite(key: string, value: unknown): Promise<boolean>;
  remove(key: string): Promise<void>;
  /** Lists keys relative to this scope, without its quarantined ones. */
  listKeys(): Promise<string[]>;
  createScope(name: string): DocumentStorage;
  /** Removes every key in this scope. Later writes through it or its child scopes reject. */
  destroy(): Promise<void>;
}

interface StorageDependencies {
  keyValueStorage: KeyValueStorage;
  createId: () => string;
  reportProblem: (problem: StorageProblem) => void;
}

function encodeDocument(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: value });
}

function decodeDocument<Value>(text: string, schema: v.GenericSchema<unknown, Value>): Value {
  const { version, data } = JSON.parse(text) as { version: unknown; data: unknown };
  if (version !== FORMAT_VERSION) {
    throw new Error(`Stored version is ${String(version)}; expected ${FORMAT_VERSION}`);
  }
  return parseValue(schema, data);
}

function createScopedStorage(
  dependencies: StorageDependencies,
  prefix: string,
  isParentDestroyed: () => boolean,
): DocumentStorage {
  const { keyValueStorage, createId, reportProblem } = dependencies;
  let wasDestroyed = false;
  const isDestroyed = (): boolean => wasDestroyed || isParentDestroyed();

  async function listAllKeys(): Promise<string[]> {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function tryWriteText(key: string, text: string): Promise<boolean> {
    if (isDestroyed()) throw new Error(`Cannot write "${key}": scope "${prefix}" was destroyed`);
    try {
      await keyValueStorage.setItem(prefix + key, text);
      return true;
    } catch {
      return false;
    }
  }

  async function writeText(key: string, text: string): Promise<void> {
    if (await tryWriteText(key, text)) return;
    reportProblem('full');
    throw new Error(`Cannot write "${key}" (${text.length} characters): storage is full`);
  }

  function remove(key: string): Promise<void> {
    return keyValueStorage.removeItem(prefix + key);
  }

  return {
    async read(key, schema) {
      const text = await keyValueStorage.getItem(prefix + key);
      if (text === null) return null;
      try {
        return decodeDocument(text, schema);
      } catch {
        reportProblem('damaged');
        await writeText(`${QUARANTINE_PREFIX}${key}/${createId()}`, text);
        await remove(key);
        return null;
      }
    },
    write: (key, value) => writeText(key, encodeDocument(value)),
    tryWrite: (key, value) => tryWriteText(key, encodeDocument(value)),
    remove,
    listKeys: async () => (await listAllKeys()).filter((key) => !key.startsWith(QUARANTINE_PREFIX)),
    createScope: (name) => createScopedStorage(dependencies, `${prefix}${name}/`, isDestroyed),
    async destroy() {
      wasDestroyed = true;
      await Promise.all((await listAllKeys()).map(remove));
    },
  };
}

export function createDocumentStorage(dependencies: StorageDependencies): DocumentStorage {
  return createScopedStorage(dependencies, 'hushwren/', () => false);
}
