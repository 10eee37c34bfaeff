export interface HeaderItem {
  kind: 'header';
  key: string;
  title: string;
}

export interface RowItem<Value> {
  kind: 'row';
  key: string;
  value: Value;
  indexInGroup: number;
  groupSize: number;
}

export type ListItem<Value> = HeaderItem | RowItem<Value>;

/** Flattens titled groups for a virtualized list. An empty group has no header. */
export function createListItems<Value extends { id: string }>(
  groups: { title: string; entries: Value[] }[],
): ListItem<Value>[] {
  const items: ListItem<Value>[] = [];
  for (const { title, entries } of groups) {
    if (entries.length > 0) {
      items.push({ kind: 'header', key: `header:${title}`, title });
    }
    entries.forEach((value, indexInGroup) =>
      items.push({
        kind: 'row',
        key: value.id,
        value,
        indexInGroup,
        groupSize: entries.length,
      }),
    );
  }
  return items;
}
