import type { ReactElement } from 'react';
import { RoundList } from './RoundList';

interface MenuListProps {
  title: string;
  /** Elements with unique keys. */
  rows: ReactElement[];
}

/** A `RoundList` of a few fixed rows. */
export function MenuList({ title, rows }: MenuListProps): ReactElement {
  return (
    <RoundList
      title={title}
      data={rows}
      keyExtractor={row => String(row.key)}
      renderItem={({ item }) => item}
    />
  );
}
