import type { KeyValueStorage } from "@/services/keyValueStorage";

import { NewerVersionError } from "./migrations";
import { paginateRecords, type Page } from "./pagination";
import {
  getRowKey,
  getUnusedRowId,
  INDEX_KEY,
  KEY_PREFIX,
  parseIndex,
  parsePage,
  serializeIndex,
  serializePage,
} from "./rowFormat";
import { assertValidRecords, type Shards } from "./shards";

interface StoredShard {
  records: readonly unknown[];
  pages: Page[];
}

type Row = [key: string, value: string];

/**
 * Stores shards copy-on-write. A commit writes changed pages under unused keys, replaces the index
 * row, then removes unreferenced rows. The index write is the commit point, so an interruption at any
 * step leaves either the previous shards or the new ones. Calls must not overlap.
 */
export class ShardStorage {
  private committedShards = new Map<string, StoredShard>();
  /** Every key under `KEY_PREFIX` that may exist, or null before the keys were listed. */
  private knownKeys: Set<string> | null = null;
  private nextRowId = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly schemaVersion: number,
  ) {}

  /** Resolves with null if nothing was ever committed. Never writes. */
  async load(): Promise<{ version: number; shards: Shards } | null> {
    if ((await this.getKnownKeys()).size === 0) return null;

    const indexText = await this.storage.getItem(INDEX_KEY);
    if (indexText === null) throw new Error(`${INDEX_KEY} is missing although data rows exist`);

    const { version, pages } = parseIndex(indexText);
    if (version > this.schemaVersion) {
      throw new NewerVersionError(
        `Stored version ${version} exceeds schemaVersion ${this.schemaVersion}`,
      );
    }
    if (pages.length === 0) return null;

    this.committedShards = await this.readShards(pages);
    return {
      version,
      shards: new Map([...this.committedShards].map(([name, { records }]) => [name, records])),
    };
  }

  async commit(shards: Shards): Promise<void> {
    const knownKeys = await this.getKnownKeys();
    if (knownKeys.size === 0) {
      // An initial empty index distinguishes an interrupted first commit from a lost index.
      await this.writeIndex([]);
      knownKeys.add(INDEX_KEY);
    }

    const newRows: Row[] = [];
    const nextShards = new Map(
      [...shards].map(([name, records]) => [name, this.stageShard(name, records, newRows)]),
    );
    const pages = [...nextShards.values()].flatMap((shard) =>
      shard.pages.map(({ rowIds }) => rowIds),
    );

    newRows.forEach(([key]) => knownKeys.add(key));
    if (newRows.length > 0) await this.storage.multiSet(newRows);
    await this.writeIndex(pages);
    this.committedShards = nextShards;
    await this.removeUnreferencedRows(knownKeys, pages);
  }

  private async getKnownKeys(): Promise<Set<string>> {
    if (!this.knownKeys) {
      const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      this.knownKeys = new Set(keys);
      this.nextRowId = getUnusedRowId(keys);
    }
    return this.knownKeys;
  }

  private async readShards(pages: number[][]): Promise<Map<string, StoredShard>> {
    const valueByKey = new Map(await this.storage.multiGet(pages.flat().map(getRowKey)));
    const getRowValue = (rowId: number): string => {
      const value = valueByKey.get(getRowKey(rowId));
      if (!value) throw new Error(`${getRowKey(rowId)} is in the index but has no value`);
      return value;
    };

    const shards = new Map<string, StoredShard>();
    for (const rowIds of pages) {
      const { shardName, records } = parsePage(rowIds.map(getRowValue));
      const shard = shards.get(shardName) ?? { records: [], pages: [] };
      shards.set(shardName, {
        records: shard.records.concat(records),
        pages: [...shard.pages, { records, rowIds }],
      });
    }
    return shards;
  }

  /** Reuses the pages whose records are unchanged, and appends the others' rows to `newRows`. */
  private stageShard(shardName: string, records: readonly unknown[], newRows: Row[]): StoredShard {
    const committedShard = this.committedShards.get(shardName);
    if (committedShard?.records === records) return committedShard;

    const pages = paginateRecords(records, committedShard?.pages ?? [], (pageRecords) =>
      this.stagePage(shardName, pageRecords, newRows),
    );
    return { records, pages };
  }

  private stagePage(shardName: string, records: readonly unknown[], newRows: Row[]): Page {
    assertValidRecords(shardName, records);
    const rowIds = serializePage({ shardName, records }).map((rowValue) => {
      const rowId = this.nextRowId++;
      newRows.push([getRowKey(rowId), rowValue]);
      return rowId;
    });
    return { records, rowIds };
  }

  private writeIndex(pages: number[][]): Promise<void> {
    return this.storage.setItem(INDEX_KEY, serializeIndex({ version: this.schemaVersion, pages }));
  }

  private async removeUnreferencedRows(knownKeys: Set<string>, pages: number[][]): Promise<void> {
    const referencedKeys = new Set([INDEX_KEY, ...pages.flat().map(getRowKey)]);
    const unreferencedKeys = [...knownKeys].filter((key) => !referencedKeys.has(key));
    if (unreferencedKeys.length === 0) return;
    try {
      await this.storage.multiRemove(unreferencedKeys);
      unreferencedKeys.forEach((key) => knownKeys.delete(key));
    } catch {
      // The commit has succeeded. The keys stay in `knownKeys`, so the next commit removes them.
    }
  }
}
