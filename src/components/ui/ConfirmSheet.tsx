import type { ReactNode } from 'react';

import { useLocale } from '@/i18n/LocaleProvider';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmTitle: string;
  onConfirm(): void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ConfirmSheet({
  message,
  confirmTitle,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            title={confirmTitle}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            title={t('common.notNow')}
            variant="plain"
            isDisabled={isLoading}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text color="$textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
