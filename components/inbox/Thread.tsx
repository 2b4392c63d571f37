import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CallCard } from '@/components/calls/CallCard';
import { Banner, Button, Column, EmptyState, NotLoaded, Text } from '@/components/ui';
import { size, space } from '@/constants/theme';
import type { Contact } from '@/domain/contacts/types';
import type { Message } from '@/domain/messages/types';
import { useFormat } from '@/hooks/core/useFormat';
import { useThread, type UnsentMessage } from '@/hooks/useThread';

import { InboundBubble } from './InboundBubble';
import { OutboundBubble } from './OutboundBubble';
import { UnsentBubble } from './UnsentBubble';

type Entry = Message | UnsentMessage;

// A new message is followed only by someone who is at the end, not one reading further back.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

function timeOf(entry: Entry) {
  return 'queuedAt' in entry ? entry.queuedAt : entry.createdAt;
}

function ThreadEntry({ entry, contact }: { entry: Entry; contact?: Contact }) {
  if ('queuedAt' in entry) return <UnsentBubble unsent={entry} />;
  if (entry.channel === 'call') return <CallCard call={entry.call} showsDay={false} />;
  if (entry.direction === 'in') return <InboundBubble message={entry} contact={contact} />;
  return <OutboundBubble message={entry} />;
}

/** Drawn upside down, so that it opens at the newest message and loads older ones at the top. */
export function Thread({ contactId, contact }: { contactId: string; contact?: Contact }) {
  const { messages, unsent } = useThread(contactId);
  const format = useFormat();
  const list = useRef<FlatList<Entry>>(null);
  const entries: Entry[] = [...[...unsent].reverse(), ...(messages.value ?? [])];
  const dayOf = (entry: Entry | undefined) => entry && format.nearDay(timeOf(entry));

  const justWrittenId = unsent.at(-1)?.id;
  useEffect(() => {
    if (justWrittenId) list.current?.scrollToOffset({ offset: 0 });
  }, [justWrittenId]);

  if (entries.length === 0) {
    if (!messages.value || messages.error) return <NotLoaded source={messages} />;
    return (
      <EmptyState icon="chatbubbles-outline" title="No messages yet" text="Say hello below." />
    );
  }
  return (
    <FlatList
      ref={list}
      inverted
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <Column>
          {dayOf(item) !== dayOf(entries[index + 1]) && (
            <Text variant="caption" color="muted" role="heading" style={styles.day} centered>
              {dayOf(item)}
            </Text>
          )}
          <ThreadEntry entry={item} contact={contact} />
        </Column>
      )}
      onEndReached={messages.loadMore}
      onEndReachedThreshold={0.3}
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        messages.error ? (
          <Banner
            tone="red"
            title="New messages may be missing"
            text={messages.error}
            action={{ label: 'Retry', onPress: messages.retry }}
          />
        ) : null
      }
      ListFooterComponent={
        messages.hasMore ? (
          <Button kind="plain" label="Show older messages" onPress={messages.loadMore} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    gap: space.md,
    padding: space.lg,
  },
  day: { marginTop: space.xs },
});
