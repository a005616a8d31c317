import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';

import { Button, IconButton } from '@/components/ui';
import type { TextBlock } from '@/domain/analysis/assetAnalysis';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { useLocale } from '@/i18n/LocaleProvider';

interface TextButtonsProps {
  textBlocks: readonly TextBlock[];
  isTextShown: boolean;
  onToggle(): void;
}

export function TextButtons({ textBlocks, isTextShown, onToggle }: TextButtonsProps): ReactNode {
  const { t } = useLocale();
  const runAction = useAction();
  const showToast = useToast();

  async function copyAllText(): Promise<void> {
    await setStringAsync(textBlocks.map(({ text }) => text).join('\n'));
    showToast(t('viewer.text.copied'), { icon: 'checkmark-circle-outline' });
  }

  return (
    <>
      {isTextShown && (
        <Button
          variant="secondary"
          size="small"
          icon="copy-outline"
          title={t('viewer.text.copyAll')}
          onPress={() => runAction(copyAllText, t('viewer.text.copyError'))}
        />
      )}
      <IconButton
        icon="scan-outline"
        iconSize={22}
        label={t(isTextShown ? 'viewer.text.hide' : 'viewer.text.show')}
        color={isTextShown ? '$onAccent' : '$white'}
        backgroundColor={isTextShown ? '$accent' : '$overlay'}
        onPress={onToggle}
      />
    </>
  );
}
