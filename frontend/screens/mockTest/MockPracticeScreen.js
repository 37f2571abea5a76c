import { useLayoutEffect, useState } from 'react';
import { useLocale } from '../../locales/useLocale';
import { recordResults, useLatestResults } from '../../stores/mockHistoryStore';
import { saveRound, useOpenRounds } from '../../stores/mockPracticeStore';
import { createRound } from '../../utils/study';
import { BankQuestions } from './BankQuestions';
import { describeTopic } from './describeTopic';
import { PracticeQuestion } from './PracticeQuestion';
import { RoundResult } from './RoundResult';

/** Untimed practice. The route's parameters are a BankKey and a `topic`; without one it practises past mistakes. */
export function MockPracticeScreen({ navigation, route }) {
  const { t } = useLocale();
  const { topic, ...bankKey } = route.params;
  const title = topic ? describeTopic(topic, t).title : t('mockTest.practice.title');

  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <BankQuestions bankKey={bankKey}>
      {(bank) => <PracticeRounds bankKey={bankKey} bank={bank} topic={topic} />}
    </BankQuestions>
  );
}

function PracticeRounds({ bankKey, bank, topic }) {
  const latestResults = useLatestResults(bankKey);
  const storedRound = useOpenRounds(bankKey, bank).find((openRound) => openRound.topic === topic);
  const [round, setRound] = useState(() => storedRound ?? createRound(bank, latestResults, topic));
  const { questionIds, questionIndex, answers } = round;
  const questions = questionIds.map((questionId) => bank.items.find(({ id }) => id === questionId));
  const question = questions[questionIndex];

  function updateRound(changes) {
    const nextRound = { ...round, ...changes };
    setRound(nextRound);
    // Mistakes need no stored round: the next one starts from those that are left.
    if (topic) {
      saveRound(bankKey, nextRound);
    }
  }

  function answerQuestion(optionIndex) {
    recordResults(bankKey, [{ questionId: question.id, isCorrect: optionIndex === question.answerIndex }]);
    updateRound({ answers: [...answers, optionIndex] });
  }

  if (!question) {
    return (
      <RoundResult
        bankKey={bankKey}
        bank={bank}
        topic={topic}
        score={questions.filter(({ answerIndex }, index) => answerIndex === answers[index]).length}
        questionCount={questions.length}
        onContinue={() => setRound(createRound(bank, latestResults, topic))}
      />
    );
  }
  return (
    <PracticeQuestion
      key={question.id}
      question={question}
      images={bank.images}
      locale={bankKey.locale}
      number={questionIndex + 1}
      questionCount={questions.length}
      answer={answers[questionIndex] ?? null}
      onAnswer={answerQuestion}
      onNext={() => updateRound({ questionIndex: questionIndex + 1 })}
    />
  );
}
