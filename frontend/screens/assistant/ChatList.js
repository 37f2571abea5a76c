import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useScreenReaderMessage } from '../../components/useScreenReaderMessage';
import { AnswerBubble, PendingAnswerBubble } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';

const PADDING = 16;
// The list is inverted, so 'flex-end' puts a short chat at the top of the screen.
const CONTENT_STYLE = { flexGrow: 1, justifyContent: 'flex-end', gap: 12, padding: PADDING };

/** Inverted, so that the latest turn stays in view when the keyboard opens. `error` belongs to the latest question. */
export function ChatList({ turns, banner, isSending, error, onSend }) {
  const listRef = useRef(null);
  const newestFirstTurns = [...turns].reverse();
  const [latestTurn] = newestFirstTurns;
  const [initialTurn] = useState(latestTurn);
  useScreenReaderMessage(latestTurn.role === 'bot' && latestTurn !== initialTurn ? latestTurn.text : null);

  // An answer can be taller than the list, as with the keyboard open. It is then shown from its start.
  const [listHeight, setListHeight] = useState(Infinity);
  const [measuredAnswer, setMeasuredAnswer] = useState(null);
  const answerHeight = measuredAnswer?.id === latestTurn.id ? measuredAnswer.height : 0;
  const offset = Math.max(0, answerHeight + 2 * PADDING - listHeight);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset, animated: false });
  }, [latestTurn, offset]);

  /** Only the first layout counts, so that opening the other matches doesn't scroll away from them. */
  function measureAnswer(turn, { height }) {
    if (turn === latestTurn && answerHeight === 0) {
      setMeasuredAnswer({ id: turn.id, height });
    }
  }

  function renderTurn({ item: turn, index }) {
    if (turn.role === 'bot') {
      return (
        <View onLayout={(event) => measureAnswer(turn, event.nativeEvent.layout)}>
          <AnswerBubble turn={turn} onSend={onSend} />
        </View>
      );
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
      onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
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
