import type { ReactElement } from 'react';
import { SiteIcon } from '../../../../src/components/shared/SiteIcon';
import type { PageLink } from '../../../../src/store/recordFields';
import { useWatchNavigation } from '../navigation/routes';
import { SwipeRow, type SwipeRowProps } from './SwipeRow';

const ICON_SIZE = 24;

type PageRowProps = Omit<SwipeRowProps, 'rowId' | 'onPress'> & {
  page: PageLink & { id: string };
};

/** A bookmark or history row, which opens `page` in the browser. */
export function PageRow({
  page: { id, url, title },
  ...rowProps
}: PageRowProps): ReactElement {
  const navigation = useWatchNavigation();
  return (
    <SwipeRow
      {...rowProps}
      testID="page-row"
      rowId={id}
      titleLineCount={1}
      leading={
        <SiteIcon
          url={url}
          title={title}
          size={ICON_SIZE}
          borderRadius={ICON_SIZE / 2}
        />
      }
      onPress={() => navigation.navigate('Browser', { url })}
    />
  );
}
