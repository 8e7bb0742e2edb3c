/** The files behind a fake store, by name. */
export interface FakeDirectory<T> {
  readFile(name: string): Promise<T | undefined>;
  writeFile(name: string, content: T): Promise<void>;
  deleteFile(name: string): Promise<void>;
  listFiles(): Promise<[name: string, content: T][]>;
}

export function createMemoryDirectory<T>(): FakeDirectory<T> {
  const contentByName = new Map<string, T>();
  return {
    readFile: async (name) => contentByName.get(name),
    writeFile: async (name, content) => void contentByName.set(name, content),
    deleteFile: async (name) => void contentByName.delete(name),
    listFiles: async () => [...contentByName],
  };
}
