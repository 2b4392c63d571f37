import { useEffect, useState } from 'react';
import { FlatList } from 'react-native';

import { fold, tidyLine } from '@/domain/core/text';
import type { PagedRows } from '@/hooks/core/useList';

import { OptionRow, type Option } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { EmptyState, NotLoaded } from './States';

const MAX_WITHOUT_SEARCH = 9;

export interface PickerSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onPick: (value: Value) => void;
  onClose: () => void;
  /** The list that the options were made from, for its paging and its loading states. */
  source?: PagedRows<unknown>;
  /** Given when the server does the searching. */
  search?: { value: string; onChange: (search: string) => void };
  emptyTitle?: string;
}

// A component of its own, because text kept above the sheet's portal reaches its field too late.
function Choices<Value>(props: PickerSheetProps<Value> & { hasSearch: boolean }) {
  const { options, value, onPick, onClose, source, search, emptyTitle, hasSearch } = props;
  const [typed, setTyped] = useState(search?.value ?? '');
  const wanted = search ? '' : fold(tidyLine(typed));
  const shown = options.filter(({ label, detail = '' }) =>
    fold(`${label} ${detail}`).includes(wanted),
  );

  // Searching on the device finds everything only once everything is here.
  useEffect(() => {
    if (wanted) source?.loadMore();
  }, [wanted, source]);

  function type(text: string) {
    setTyped(text);
    search?.onChange(text);
  }

  const nothing = typed ? 'Nothing matches' : (emptyTitle ?? 'Nothing to choose yet');
  return (
    <>
      {hasSearch && <SearchField label="Search" value={typed} onChange={type} />}
      <FlatList
        data={shown}
        keyExtractor={(_, index) => String(index)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={15}
        onEndReached={source?.loadMore}
        ListEmptyComponent={
          source && !source.value ? (
            <NotLoaded source={source} />
          ) : (
            <EmptyState icon="search-outline" title={nothing} />
          )
        }
        renderItem={({ item }) => (
          <OptionRow
            {...item}
            selected={item.value === value}
            onPress={() => {
              onClose();
              onPick(item.value);
            }}
          />
        )}
      />
    </>
  );
}

/** Choose one of a list, which gains a search field when it is long. Picking closes it. */
export function PickerSheet<Value>(props: PickerSheetProps<Value>) {
  const { title, options, search, onClose } = props;
  const hasSearch = search !== undefined || options.length > MAX_WITHOUT_SEARCH;
  return (
    <Sheet title={title} onClose={onClose} scroll={false} tall={hasSearch}>
      <Choices {...props} hasSearch={hasSearch} />
    </Sheet>
  );
}
