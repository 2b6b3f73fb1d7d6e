import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../theme';
import {
  FieldLayout,
  getFieldBorderClass,
  type FieldLayoutProps,
} from './FieldLayout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** Without the line height of text-base, which moves an input's text off center on iOS. */
const INPUT_CLASSES = 'font-regular text-[1rem] text-foreground';

export type TextFieldProps = FieldLayoutProps & TextInputProps;

export function TextField({
  label,
  hint,
  errorMessage,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = getFieldBorderClass(errorMessage, isFocused);
  const heightClass = inputProps.multiline ? 'min-h-28' : 'min-h-button';
  return (
    <FieldLayout label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`rounded-button border bg-card p-3 ${INPUT_CLASSES} ${heightClass} ${borderClass}`}
        {...inputProps}
      />
    </FieldLayout>
  );
}

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  /** Also the field's accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center rounded-button border border-divider bg-card pl-3">
      <Icon name="search" size={20} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        placeholderTextColor={colors.secondary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        className={`min-h-11 min-w-0 flex-1 px-2 ${INPUT_CLASSES}`}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close"
          color="secondary"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
