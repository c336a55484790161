import { type LocalDate, toLocalDate } from '@/core/localDate';
import type { ChatMessage } from '@/services/chat/MessageHistory';

const MAX_GROUP_GAP_MS = 5 * 60_000;

export interface MessageRow {
  message: ChatMessage;
  /** Set on the first message of each day. */
  startsDay: LocalDate | null;
  startsGroup: boolean;
  endsGroup: boolean;
}

/**
 * Groups the runs of messages that one author sent within minutes of each other on one day.
 * `messages` and the result are newest first.
 */
export function buildMessageRows(messages: readonly ChatMessage[]): MessageRow[] {
  const entries = messages
    .filter((message) => !message.is_removed)
    .map((message) => {
      const time = new Date(message.created_at);
      return { message, timeMs: time.getTime(), date: toLocalDate(time) };
    });
  const continuesGroup = (index: number) => {
    const [entry, previous] = [entries[index], entries[index + 1]];
    return (
      !!entry &&
      entry.message.author.id === previous?.message.author.id &&
      entry.date === previous.date &&
      entry.timeMs - previous.timeMs <= MAX_GROUP_GAP_MS
    );
  };
  return entries.map(({ message, date }, index) => ({
    message,
    startsDay: date === entries[index + 1]?.date ? null : date,
    startsGroup: !continuesGroup(index),
    endsGroup: !continuesGroup(index - 1),
  }));
}
