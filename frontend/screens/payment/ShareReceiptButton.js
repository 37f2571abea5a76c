import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { useDevice } from '../../device/DeviceContext';
import { useLocale } from '../../locales/useLocale';
import { useSession } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { getReceiptNo } from './describeReceipt';
import { renderReceiptHtml } from './receiptHtml';

export function ShareReceiptButton({ payment, variant }) {
  const localizer = useLocale();
  const { t } = localizer;
  const session = useSession();
  const { fileSharer } = useDevice();
  const shareReceipt = useMutation({
    mutationFn: () =>
      fileSharer.sharePdf({
        html: renderReceiptHtml(payment, session, localizer),
        fileName: `Luban-${getReceiptNo(payment).replace(/[^\w-]/g, '_')}.pdf`,
      }),
    onError: () => showToast(t('payment.receipt.shareFailed')),
  });

  return (
    <Button
      label={t('payment.receipt.share')}
      icon="share-outline"
      variant={variant}
      isLoading={shareReceipt.isPending}
      onPress={() => shareReceipt.mutate()}
    />
  );
}
