import { createRound, findWeakestTopics, listTopicProgress } from './study';

const buildQuestions = (topic, length) =>
  Array.from({ length }, (_, index) => ({ id: `${topic}${index}`, topic, answerIndex: 0 }));

describe('createRound', () => {
  const bank = { items: [...buildQuestions('signs', 3), ...buildQuestions('parking', 30)] };
  const latestResults = new Map(Object.entries({ signs0: 'correct', signs2: 'missed', parking7: 'missed' }));

  it('orders a topic as missed, unseen, then correct', () => {
    expect(createRound(bank, latestResults, 'signs').questionIds).toEqual(['signs2', 'signs1', 'signs0']);
  });

  it('draws at most 20 questions', () => {
    expect(createRound(bank, latestResults, 'parking').questionIds).toHaveLength(20);
  });

  it('draws the mistakes of every topic when it has no topic', () => {
    expect(createRound(bank, latestResults).questionIds.sort()).toEqual(['parking7', 'signs2']);
  });
});

it('lists the topic with the least progress first', () => {
  const bank = { items: [...buildQuestions('signs', 2), ...buildQuestions('parking', 4)] };
  const latestResults = new Map(Object.entries({ signs0: 'correct', parking0: 'correct', parking1: 'missed' }));

  expect(listTopicProgress(bank, latestResults)).toEqual([
    { topic: 'parking', correctCount: 1, questionCount: 4 },
    { topic: 'signs', correctCount: 1, questionCount: 2 },
  ]);
});

describe('findWeakestTopics', () => {
  const questions = [...buildQuestions('signs', 1), ...buildQuestions('parking', 6)];
  const listWeakest = (answers) => findWeakestTopics(questions, answers).map(({ topic }) => topic);

  it('ranks five misses in six above one in one', () => {
    expect(listWeakest([1, 1, 1, 1, null, null, 0])).toEqual(['parking', 'signs']);
  });

  it('leaves out a topic without a miss', () => {
    expect(listWeakest([1, 0, 0, 0, 0, 0, 0])).toEqual(['signs']);
  });
});
