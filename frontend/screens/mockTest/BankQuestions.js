import { Fragment } from 'react';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { useQuestionBank } from '../../hooks/useMockTest';
import { useLocale } from '../../locales/useLocale';
import { BankDownload } from './BankDownload';

/** A screen that calls `children` with the bank once it is on the phone. A new version resets their state. */
export function BankQuestions({ bankKey, children }) {
  const { t } = useLocale();
  const query = useQuestionBank(bankKey);
  if (query.data) {
    return <Fragment key={query.data.version}>{children(query.data)}</Fragment>;
  }
  return (
    <Screen>
      <QueryScrollView
        query={query}
        errorTitle={t('mockTest.bank.missing')}
        skeleton={<BankDownload bankKey={bankKey} />}
      />
    </Screen>
  );
}
