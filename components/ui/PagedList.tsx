import { useContext, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl } from 'react-native';

import { size, space } from '@/constants/theme';
import type { Action } from '@/hooks/core/useAction';
import type { PagedRows } from '@/hooks/core/useList';
import { makeStyles, usePalette } from '@/hooks/core/useTheme';

import { Banner } from './Banner';
import { Button } from './Button';
import { Column } from './Layout';
import { BottomClearance } from './Screen';
import { EmptyState, NotLoaded, type EmptyStateProps } from './States';

interface Props<Row> {
  list: PagedRows<Row>;
  /** `previous` is the row above, for starting a new group with its heading. */
  renderRow: (row: Row, previous: Row | undefined) => ReactElement | null;
  empty: EmptyStateProps;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactNode;
  /** What pulling down does. */
  refresh?: Action;
}

/** Every list: its rows, its paging, and its loading, empty, error and offline states. */
export function PagedList<Row extends { id: string }>(props: Props<Row>) {
  const { list, renderRow, empty, header, refresh } = props;
  const styles = useStyles();
  const palette = usePalette();
  const paddingBottom = useContext(BottomClearance);
  const rows = list.value ?? [];
  const staleError = rows.length > 0 && list.error;

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => renderRow(item, rows[index - 1])}
      onEndReached={list.loadMore}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshControl={
        refresh && (
          <RefreshControl
            refreshing={refresh.isRunning}
            onRefresh={() => void refresh.run()}
            tintColor={palette.primary}
          />
        )
      }
      ListHeaderComponent={
        header || staleError ? (
          <Column>
            {header}
            {staleError ? (
              <Banner
                tone="red"
                title="This list may be out of date"
                text={staleError}
                action={{ label: 'Retry', onPress: list.retry }}
              />
            ) : null}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        list.value && !list.error ? <EmptyState {...empty} /> : <NotLoaded source={list} />
      }
      ListFooterComponent={
        list.hasMore ? <Button kind="plain" label="Show more" onPress={list.loadMore} /> : null
      }
    />
  );
}

const useStyles = makeStyles(() => ({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
}));
