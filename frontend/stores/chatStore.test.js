import { addAnswer, addQuestion, useChatStore } from './chatStore';
import { personalStores, resetStores } from './index';

const listTexts = () => useChatStore.getState().turns.map((turn) => turn.text);

beforeEach(() => resetStores(personalStores));

it("drops an answer that arrives after sign-out, even if the next person's question has the same id", async () => {
  const question = addQuestion('first person');
  await resetStores(personalStores);
  addQuestion('next person');

  addAnswer({ text: 'You have 2 unpaid tickets.' }, question);

  expect(listTexts()).toEqual(['next person']);
});

it('keeps the latest 200 turns', () => {
  const texts = Array.from({ length: 201 }, (_, index) => `question ${index}`);

  texts.forEach((text) => addQuestion(text));

  expect(listTexts()).toEqual(texts.slice(1));
});
