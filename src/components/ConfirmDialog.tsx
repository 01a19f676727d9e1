import { useTranslation } from '@/context/LanguageContext';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { Text } from './Text';

export type ConfirmTexts = { title: string; message: string; confirmLabel: string };

type Props = ConfirmTexts & { onConfirm: () => void; onCancel: () => void };

export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
    </ButtonRow>
  );
  return (
    <Dialog title={title} footer={footer} onClose={onCancel}>
      <Text>{message}</Text>
    </Dialog>
  );
}
