export interface SpinTotal {
  spinCount: number;
  lastPlayedAt: string;
}

export interface Ranked<Item> extends SpinTotal {
  item: Item;
}

function ranksAbove(first: SpinTotal, second: SpinTotal): boolean {
  return first.spinCount === second.spinCount
    ? first.lastPlayedAt > second.lastPlayedAt
    : first.spinCount > second.spinCount;
}

/** Sums spins by key. The most spins rank first, and the latest spin breaks a tie. */
export class SpinRanking<Item> {
  readonly entries = new Map<string | number, Ranked<Item>>();

  /** A key keeps the `item` of its latest spin. */
  add(key: string | number, item: Item, spinCount: number, lastPlayedAt: string): void {
    const entry = this.entries.get(key);
    if (!entry) {
      this.entries.set(key, { item, spinCount, lastPlayedAt });
      return;
    }
    entry.spinCount += spinCount;
    if (lastPlayedAt > entry.lastPlayedAt) {
      entry.lastPlayedAt = lastPlayedAt;
      entry.item = item;
    }
  }

  listTop(limit: number): Ranked<Item>[] {
    return selectTop(this.entries.values(), limit);
  }
}

/** Returns the `limit` highest of `entries` in order, without sorting the thousands below them. */
export function selectTop<Entry extends SpinTotal>(
  entries: Iterable<Entry>,
  limit: number,
): Entry[] {
  const topEntries: Entry[] = [];
  for (const entry of entries) {
    const lowestEntry = topEntries[limit - 1];
    if (lowestEntry && !ranksAbove(entry, lowestEntry)) continue;
    const index = topEntries.findIndex((other) => ranksAbove(entry, other));
    topEntries.splice(index === -1 ? topEntries.length : index, 0, entry);
    if (topEntries.length > limit) topEntries.pop();
  }
  return topEntries;
}
