import { useRef } from 'react';
import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Footer } from '../../components/Footer';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useLocale } from '../../locales/useLocale';

/** The layout of each step of Sign in. The error scrolls with the content: in the footer, large text would cover it. */
export function SignInStep({ error, footer, children }) {
  const { describeError } = useLocale();
  const scrollViewRef = useRef(null);

  function revealError() {
    if (error) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <Screen className="bg-surface">
      <ScrollContent ref={scrollViewRef} onContentSizeChange={revealError}>
        {children}
        {error?.code === 'unlock_cancelled' ? (
          <Banner tone="neutral" message={describeError(error)} />
        ) : (
          <ErrorBanner error={error} />
        )}
      </ScrollContent>
      <Footer>{footer}</Footer>
    </Screen>
  );
}
