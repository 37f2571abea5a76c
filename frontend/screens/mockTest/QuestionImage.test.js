import { render, screen } from '@testing-library/react-native';
import { authorityClient } from '../../tests/support/records';
import { QuestionImage } from './QuestionImage';

it.each(['car', 'motorcycle'])('parses every built-in %s sign with react-native-svg', async (vehicleKind) => {
  const { data: bank } = await authorityClient.get(`/questions?class=${vehicleKind}&locale=zh`);
  const images = Object.entries(bank.images).map(([id, dataUri]) => <QuestionImage key={id} dataUri={dataUri} />);
  const logError = jest.spyOn(console, 'error');

  await render(<>{images}</>);

  screen.getAllByRole('img').forEach((image) => expect(image).not.toBeEmptyElement());
  expect(logError).not.toHaveBeenCalled();
});
