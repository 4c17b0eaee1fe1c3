import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { PickedFile } from '@/core/device';

/** A relative path counts from where npm was called. */
export async function localFile(name: string): Promise<PickedFile> {
  const path = resolve(process.env.INIT_CWD ?? '.', name);
  return { name, size: (await stat(path)).size, bytes: () => readFile(path) };
}

export function fail(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
