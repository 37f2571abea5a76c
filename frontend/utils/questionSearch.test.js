import { buildQuestionIndex, searchQuestions } from './questionSearch';

const QUESTION_INDEX = buildQuestionIndex([
  { id: 'load', text: '在臺灣，載物不得超出把手', options: ['10 公分', '禁止超車', '2 公尺'], answerIndex: 0 },
  { id: 'sign', text: '', options: ['禁止會車', '禁止超車', '慢行'], answerIndex: 1 },
  { id: 'alcohol', text: "A driver's limit is", options: ['0.15 mg/L', '1 mg/L', 'Zero-tolerance'], answerIndex: 0 },
]);

it.each([
  ['a number typed without its space', '10公分', ['load']],
  ['full-width digits and 台', '台灣　１０', ['load']],
  ['words in any order and case', '0.15 DRIVER’S', ['alcohol']],
  ['a right answer before a wrong option', '禁止超車', ['sign', 'load']],
  ['a part of a hyphenated word', 'tolerance', ['alcohol']],
  ['nothing inside a word', 'river', []],
  ['nothing for pattern syntax', '(.*', []],
])('finds %s', (_case, searchText, expectedIds) => {
  expect(searchQuestions(QUESTION_INDEX, searchText).map(({ id }) => id)).toEqual(expectedIds);
});
