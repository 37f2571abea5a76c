import { useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { useScreenReaderMessage } from '../../components/useScreenReaderMessage';
import { AnswerBubble, PendingAnswerBubble } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';

// The list is inverted, so 'flex-end' puts a short chat at the top of the screen.
const CONTENT_STYLE = { flexGrow: 1, justifyContent: 'flex-end', gap: 12, padding: 16 };

/** Inverted, so that the latest turn stays in view when the keyboard opens. `error` belongs to the latest question. */
export function ChatList({ turns, banner, isSending, error, onSend }) {
  const listRef = useRef(null);
  const newestFirstTurns = [...turns].reverse();
  const [latestTurn] = newestFirstTurns;
  const [initialTurn] = useState(latestTurn);
  useScreenReaderMessage(latestTurn.role === 'bot' && latestTurn !== initialTurn ? latestTurn.text : null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [latestTurn]);

  function renderTurn({ item: turn, index }) {
    if (turn.role === 'bot') {
      return <AnswerBubble turn={turn} onSend={onSend} />;
    }
    const isLatest = index === 0;
    const hasFailed = isLatest ? !isSending : newestFirstTurns[index - 1].role === 'user';
    return (
      <QuestionBubble
        text={turn.text}
        hasFailed={hasFailed}
        error={isLatest ? error : null}
        onRetry={() => onSend(turn)}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={newestFirstTurns}
      keyExtractor={(turn) => String(turn.id)}
      renderItem={renderTurn}
      ListHeaderComponent={isSending && latestTurn.role === 'user' ? PendingAnswerBubble : null}
      ListFooterComponent={banner}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
    />
  );
}
