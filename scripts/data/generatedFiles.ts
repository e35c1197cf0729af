import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const DATA_DIRECTORY = path.join(__dirname, '../../data');

/** Writes `value` as JSON to `relativePath` under data/generated/. */
export function writeGeneratedJson(relativePath: string, value: unknown): void {
  const filePath = path.join(DATA_DIRECTORY, 'generated', relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, `${JSON.stringify(value)}\n`);
}
