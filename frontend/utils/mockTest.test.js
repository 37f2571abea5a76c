import { assessReadiness, drawQuestions, getElapsedMs, getPassMark, TIME_LIMIT_MS } from './mockTest';

function buildBank(topicSizes) {
  const items = Object.entries(topicSizes).flatMap(([topic, length]) =>
    Array.from({ length }, (_, index) => ({ id: topic + index, topic, imageIds: [topic + index], optionImageIds: [] })),
  );
  return { items, images: Object.fromEntries(items.map(({ id }) => [id, `data:${id}`])) };
}

const countTopicQuestions = (items, topic) => items.filter((question) => question.topic === topic).length;

describe('drawQuestions', () => {
  it('repeats no question', () => {
    const { items } = drawQuestions(buildBank({ signs: 30, speed: 20 }), 40);

    expect(new Set(items).size).toBe(40);
  });

  it('draws from the topics in proportion to their sizes', () => {
    const { items } = drawQuestions(buildBank({ signs: 300, speed: 100 }), 40);

    expect(countTopicQuestions(items, 'speed')).toBe(10);
  });

  it('includes even the smallest topic', () => {
    const { items } = drawQuestions(buildBank({ signs: 1000, cargo: 2 }), 40);

    expect(countTopicQuestions(items, 'cargo')).toBe(1);
  });

  it('draws different questions each time', () => {
    const bank = buildBank({ signs: 300 });

    expect(new Set(drawQuestions(bank, 40).items)).not.toEqual(new Set(drawQuestions(bank, 40).items));
  });

  it('keeps only the images of the drawn questions', () => {
    const { items, images } = drawQuestions(buildBank({ signs: 300 }), 40);

    expect(Object.keys(images)).toEqual(items.map((question) => question.id));
  });
});

it.each([
  [40, 34],
  [50, 43],
])('sets the pass mark of %i questions at %i', (questionCount, expectedPassMark) => {
  expect(getPassMark(questionCount)).toBe(expectedPassMark);
});

it.each([
  ['before the start', -1, 0],
  ['after the limit', TIME_LIMIT_MS + 1, TIME_LIMIT_MS],
])('clamps the elapsed time %s', (_description, nowMs, expectedMs) => {
  expect(getElapsedMs(0, nowMs)).toBe(expectedMs);
});

describe('assessReadiness', () => {
  const buildCarAttempt = (score) => ({ class: 'car', score, answers: Array(40) });

  it.each([
    [[36, 32, 28, 0], 80, 'failing'],
    [[34, 34, 33], 84.2, 'failing'],
    [[40, 40], 100, 'passing'],
    [[34, 34, 34], 85, 'ready'],
  ])('averages the scores %j as %d points, which is %s', (scores, averagePoints, level) => {
    expect(assessReadiness(scores.map(buildCarAttempt), 'car')).toMatchObject({ averagePoints, level });
  });

  it('ignores the attempts of another class', () => {
    expect(assessReadiness([buildCarAttempt(40)], 'motorcycle')).toBeNull();
  });
});
