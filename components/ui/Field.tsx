import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useDirection, useLanguage } from '@/lib/i18n/use-language';
import { type FontWeight, getFontFamily, selectScript, TEXT_SIZES } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/use-colors';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_QUERY_LENGTH = 100;

type InputProps = Omit<TextInputProps, 'style' | 'className'> & {
  label: string;
  value: string;
  ref?: Ref<TextInput>;
};

type InputBoxProps = InputProps & {
  weight: FontWeight;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

function InputBox({
  label,
  weight,
  hasError,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const colors = useColors();
  const direction = useDirection();
  const script = selectScript(useLanguage(), inputProps.value || (inputProps.placeholder ?? ''));
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = isFocused ? 'border-secondary' : 'border-border';

  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-control border bg-card px-3.5',
        hasError ? 'border-inauspicious' : borderClass,
      )}
    >
      {leading}
      <TextInput
        autoCorrect={false}
        {...inputProps}
        aria-label={label}
        placeholderTextColor={colors.mutedForeground}
        cursorColor={colors.secondary}
        maxFontSizeMultiplier={TEXT_SIZES.body.maxScale}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className="min-h-12 min-w-0 flex-1 p-0"
        style={{
          color: colors.foreground,
          fontFamily: getFontFamily(script, weight),
          fontSize: TEXT_SIZES.body.fontSize,
          // Unlike Text, TextInput does not mirror its alignment.
          textAlign: direction === 'rtl' ? 'right' : 'left',
        }}
      />
      {trailing}
    </View>
  );
}

export function FieldLabel({ children }: { children: string }) {
  return (
    <Text size="small" weight="semibold" color="mutedForeground" className="mx-1">
      {children}
    </Text>
  );
}

export function FieldError({ children }: { children: string }) {
  return (
    <View accessible role="alert" aria-live="polite" className="mx-1 flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} size={16} color="inauspicious" />
      <Text size="small" color="inauspicious" className="flex-1">
        {children}
      </Text>
    </View>
  );
}

type FieldProps = InputProps & {
  prefix?: string;
  suffix?: string;
  error?: string;
  /** Marks the field without a message of its own. */
  hasError?: boolean;
  className?: string;
};

export function Field({ prefix, suffix, error, hasError, className, ...inputProps }: FieldProps) {
  return (
    <View className={clsx('gap-1', className)}>
      <FieldLabel>{inputProps.label}</FieldLabel>
      <InputBox
        {...inputProps}
        weight="semibold"
        hasError={hasError ?? Boolean(error)}
        leading={prefix ? <Text weight="semibold">{prefix}</Text> : null}
        trailing={
          suffix ? (
            <Text size="small" color="mutedForeground" align="end" className="max-w-[55%]">
              {suffix}
            </Text>
          ) : null
        }
      />
      {error ? <FieldError>{error}</FieldError> : null}
    </View>
  );
}

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      weight="regular"
      inputMode="search"
      autoCapitalize="none"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon icon={Search} color="mutedForeground" />}
      trailing={
        value ? (
          <View className="-me-3">
            <IconButton
              icon={X}
              variant="plain"
              label={t('common.clearSearch')}
              onPress={() => onChangeText('')}
            />
          </View>
        ) : null
      }
    />
  );
}
