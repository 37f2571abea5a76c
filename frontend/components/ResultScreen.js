import { Figure } from './Figure';
import { Footer } from './Footer';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StatusMessage } from './StatusMessage';
import { useScreenReaderMessage } from './useScreenReaderMessage';

/** The end of a task. `figure` is its headline value, `children` its details and `actions` the footer's buttons. */
export function ResultScreen({ icon, tone, title, message, figure, actions, children }) {
  useScreenReaderMessage(title);
  return (
    <Screen>
      <ScrollContent>
        <StatusMessage icon={icon} tone={tone} title={title} message={message} className="pb-2 pt-4">
          {Boolean(figure) && <Figure value={figure} />}
        </StatusMessage>
        {children}
      </ScrollContent>
      {actions && <Footer>{actions}</Footer>}
    </Screen>
  );
}
