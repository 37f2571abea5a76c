import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { ResultScreen } from '../../components/ResultScreen';
import { Screen } from '../../components/Screen';
import { useQuestionBank } from '../../hooks/useMockTest';
import { useLocale } from '../../locales/useLocale';
import { updateMistakes, useMistakes } from '../../stores/mockHistoryStore';
import { shuffleQuestions } from '../../utils/mockTest';
import { PracticeQuestion } from './PracticeQuestion';

const ROUND_LENGTH = 20;

const createRound = (mistakes, bank) => ({
  questions: shuffleQuestions(mistakes).slice(0, ROUND_LENGTH),
  images: bank.images,
  questionIndex: 0,
  score: 0,
});

/** Untimed practice of past mistakes. The route's parameters are a BankKey. */
export function MockPracticeScreen({ route }) {
  const { t } = useLocale();
  const query = useQuestionBank(route.params);
  if (query.data) {
    return <PracticeRounds bankKey={route.params} bank={query.data} />;
  }
  return (
    <Screen>
      <QueryScrollView query={query} errorTitle={t('mockTest.bank.missing')} />
    </Screen>
  );
}

function PracticeRounds({ bankKey, bank }) {
  const mistakes = useMistakes(bankKey, bank);
  const [round, setRound] = useState(() => createRound(mistakes, bank));
  const { questions, questionIndex } = round;
  const question = questions[questionIndex];

  function recordResult(isCorrect) {
    updateMistakes(bankKey, [{ questionId: question.id, isCorrect }]);
    setRound({ ...round, score: round.score + Number(isCorrect) });
  }

  if (!question) {
    return (
      <RoundResult
        round={round}
        mistakeCount={mistakes.length}
        onContinue={() => setRound(createRound(mistakes, bank))}
      />
    );
  }
  return (
    <PracticeQuestion
      key={question.id}
      question={question}
      images={round.images}
      locale={bankKey.locale}
      number={questionIndex + 1}
      questionCount={questions.length}
      onResult={recordResult}
      onNext={() => setRound({ ...round, questionIndex: questionIndex + 1 })}
    />
  );
}

function RoundResult({ round: { score, questions }, mistakeCount, onContinue }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasMistakes = mistakeCount > 0;
  return (
    <ResultScreen
      icon={hasMistakes ? 'repeat' : 'checkmark'}
      tone={hasMistakes ? 'info' : 'success'}
      title={t('mockTest.practice.finished')}
      message={hasMistakes ? t('mockTest.practice.remaining', { count: mistakeCount }) : t('mockTest.practice.cleared')}
      figure={questions.length > 0 && `${score} / ${questions.length}`}
      actions={
        <>
          {hasMistakes && <Button label={t('mockTest.practice.continue')} onPress={onContinue} />}
          <Button
            label={t('common.done')}
            variant={hasMistakes ? 'secondary' : 'primary'}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    />
  );
}
