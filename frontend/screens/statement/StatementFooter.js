import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { useDevice } from '../../device/DeviceContext';
import { fetchAllPayments } from '../../hooks/usePayments';
import { useLocale } from '../../locales/useLocale';
import { useIsOnline } from '../../stores/connectivity';
import { useSession } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { getStatementFileName, renderStatementCsv, renderStatementHtml } from './statementFiles';

/** Shares every payment in `range`, not only the pages that the list has loaded. */
export function StatementFooter({ range }) {
  const localizer = useLocale();
  const { t } = localizer;
  const session = useSession();
  const isOnline = useIsOnline();
  const { fileSharer } = useDevice();

  async function shareFile(format) {
    const statement = { payments: await fetchAllPayments(range), range, session };
    const fileName = getStatementFileName(range, format);
    return format === 'pdf'
      ? fileSharer.sharePdf({ html: renderStatementHtml(statement, localizer), fileName })
      : fileSharer.shareCsv({ text: renderStatementCsv(statement, localizer), fileName });
  }

  const shareStatement = useMutation({
    mutationFn: shareFile,
    onError: () => showToast(t('payment.statement.shareFailed')),
  });
  const getButtonProps = (format) => ({
    label: t(`payment.statement.share.${format}`),
    isLoading: shareStatement.isPending && shareStatement.variables === format,
    onPress: () => !shareStatement.isPending && shareStatement.mutate(format),
    className: 'flex-1',
  });

  return (
    <Footer>
      {isOnline ? (
        <View className="flex-row gap-2">
          <Button {...getButtonProps('csv')} variant="secondary" />
          <Button {...getButtonProps('pdf')} />
        </View>
      ) : (
        <Button label={t('payment.statement.share.offline')} isDisabled />
      )}
    </Footer>
  );
}
