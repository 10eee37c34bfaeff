import type { ReactElement } from 'react';
import { RoundList } from './RoundList';

interface MenuListProps {
  title: string;
  /** Elements with unique keys. */
  rows: ReactElement[];
  /** The key of the row that the list centres when it opens. */
  initialKey?: string;
}

/** A `RoundList` of a few fixed rows. */
export function MenuList({
  title,
  rows,
  initialKey,
}: MenuListProps): ReactElement {
  const initialIndex = rows.findIndex(row => row.key === initialKey);
  return (
    <RoundList
      title={title}
      data={rows}
      initialIndex={initialIndex > 0 ? initialIndex : undefined}
      keyExtractor={row => String(row.key)}
      renderItem={({ item }) => item}
    />
  );
}
