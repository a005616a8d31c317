import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useLocale } from '@/i18n/LocaleProvider';
import { getFontStyle, TEXT_VARIANTS } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { CARD_STYLE } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface TextFieldProps extends TextInputProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the field's accessibility label. */
  placeholder: string;
  icon?: IconName;
  isInvalid?: boolean;
}

export function TextField({ icon, isInvalid = false, ...props }: TextFieldProps): ReactNode {
  const { t, language } = useLocale();
  const colors = useColors();
  return (
    <XStack
      {...CARD_STYLE}
      borderColor={isInvalid ? '$dangerText' : CARD_STYLE.borderColor}
      minHeight={50}
      paddingLeft="$lg"
      paddingRight="$xs"
      gap="$sm"
      alignItems="center"
    >
      {icon && <Icon name={icon} size={20} color="$textHint" />}
      <TextInput
        aria-label={props.placeholder}
        placeholderTextColor={colors.textHint}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
        style={[
          getFontStyle(language, 400),
          {
            flex: 1,
            minWidth: 0,
            minHeight: 48,
            fontSize: 16,
            color: colors.text,
            outlineWidth: 0,
            outlineStyle: 'solid',
          },
        ]}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="$textHint"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </XStack>
  );
}

export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      icon="search-outline"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
