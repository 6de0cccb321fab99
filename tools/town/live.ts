import { readFileSync, writeFileSync } from 'node:fs';

const TAR_HEADER = 512;
const INDEX_ENTRY = 16;
const TILE_HEADER = 32;

/** One edge's live speed as the engine packs it. 0 km/h closes the road, and an all-zero word means no data. */
const wordOf = (speedKmh: number | null): bigint => {
  if (speedKmh === null) return 0n;
  const halved = BigInt(Math.round(speedKmh / 2));
  return halved | (halved << 7n) | (127n << 14n) | (127n << 21n) | (255n << 28n);
};

/** Gives every road that live speed, or none. The file is written in place, so a running engine sees it at once. */
export const setLiveSpeed = (trafficTar: string, speedKmh: number | null): void => {
  const tar = readFileSync(trafficTar);
  const indexSize = parseInt(tar.toString('ascii', 124, 135), 8);
  for (let entry = TAR_HEADER; entry < TAR_HEADER + indexSize; entry += INDEX_ENTRY) {
    const tile = Number(tar.readBigUInt64LE(entry));
    const edges = tar.readUInt32LE(tile + 16);
    for (let edge = 0; edge < edges; edge += 1) tar.writeBigUInt64LE(wordOf(speedKmh), tile + TILE_HEADER + 8 * edge);
  }
  writeFileSync(trafficTar, tar, { flag: 'r+' });
};
