import type { KeyValueStorage } from "@/services/keyValueStorage";

export const STORAGE_PLATFORMS = ["android", "ios"] as const;

/** "kill" fails the step and every later call. "errorAfterWrite" applies the step, then rejects. */
export const FAULT_KINDS = ["kill", "error", "errorAfterWrite"] as const;

export type StoragePlatform = (typeof STORAGE_PLATFORMS)[number];
export type FaultKind = (typeof FAULT_KINDS)[number];

const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;
const ANDROID_DEFAULT_CAPACITY_BYTES = 6 * 1024 * 1024;
const IOS_MAX_INLINE_LENGTH = 1024;

/**
 * Models native AsyncStorage. Android: batches are transactions, the database has a size cap, and a
 * row above 2 MB is unreadable. iOS: each key of a batch is a separate step, and a value that shrinks
 * into the manifest is deleted before it is written.
 */
export class MockStorage implements KeyValueStorage {
  writeStepCount = 0;
  writtenByteCount = 0;
  failsWrites = false;
  private readCount = 0;
  private failingReadIndex = -1;
  private writeFault: { stepIndex: number; kind: FaultKind } | null = null;

  constructor(
    readonly platform: StoragePlatform = "android",
    readonly rows = new Map<string, string>(),
  ) {}

  /** Returns the storage as a new process sees it: the same rows, and no faults. */
  clone() {
    return new MockStorage(this.platform, new Map(this.rows));
  }

  /** `stepIndex` counts from the next write step. */
  injectWriteFault(stepIndex: number, kind: FaultKind) {
    this.writeFault = { stepIndex: this.writeStepCount + stepIndex, kind };
  }

  /** `readIndex` counts from the next read. */
  injectReadFault(readIndex: number) {
    this.failingReadIndex = this.readCount + readIndex;
  }

  async getAllKeys() {
    this.beginRead();
    return [...this.rows.keys()];
  }

  async getItem(key: string) {
    return (await this.multiGet([key]))[0][1];
  }

  async multiGet(keys: string[]) {
    this.beginRead();
    return keys.map((key) => {
      const value = this.rows.get(key) ?? null;
      if (this.platform === "android" && Buffer.byteLength(value ?? "") > ANDROID_MAX_ROW_BYTES) {
        throw new Error("Row too big to fit into CursorWindow");
      }
      return [key, value] as const;
    });
  }

  setItem(key: string, value: string) {
    return this.multiSet([[key, value]]);
  }

  async multiSet(rows: [string, string][]) {
    if (this.platform === "android") this.assertCapacity(rows);
    this.runBatch(rows.flatMap(([key, value]) => this.getWriteSteps(key, value)));
  }

  async multiRemove(keys: string[]) {
    this.runBatch(keys.map((key) => () => this.rows.delete(key)));
  }

  private beginRead() {
    if (this.readCount++ === this.failingReadIndex) throw new Error("Injected read error");
  }

  private assertCapacity(newRows: [string, string][]) {
    const values = [...new Map([...this.rows, ...newRows]).values()];
    const byteCount = values.reduce((total, value) => total + Buffer.byteLength(value), 0);
    if (byteCount > ANDROID_DEFAULT_CAPACITY_BYTES) throw new Error("database or disk is full");
  }

  private getWriteSteps(key: string, value: string) {
    const writeValue = () => {
      // The UTF-8 round trip replaces an unpaired surrogate, as native storage does.
      this.rows.set(key, Buffer.from(value).toString());
      this.writtenByteCount += Buffer.byteLength(value);
    };
    const shrinksIntoManifest =
      value.length <= IOS_MAX_INLINE_LENGTH &&
      (this.rows.get(key)?.length ?? 0) > IOS_MAX_INLINE_LENGTH;
    return shrinksIntoManifest ? [() => this.rows.delete(key), writeValue] : [writeValue];
  }

  private runBatch(steps: (() => void)[]) {
    if (steps.length === 0) throw new Error("AsyncStorage rejects an empty batch");
    if (this.platform === "ios") steps.forEach((step) => this.runStep(step));
    else this.runStep(() => steps.forEach((step) => step()));
  }

  private runStep(step: () => void) {
    const faultKind =
      this.writeFault?.stepIndex === this.writeStepCount ? this.writeFault.kind : null;
    this.writeStepCount += 1;
    if (faultKind === "kill") this.failsWrites = true;
    if (this.failsWrites || faultKind === "error") throw new Error("Injected write error");
    step();
    if (faultKind === "errorAfterWrite") throw new Error("Injected error after the write");
  }
}
