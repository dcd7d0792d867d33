import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FormScreen } from '@/components/forms/FormScreen';
import { Button } from '@/components/ui/Button';
import { Gradient } from '@/components/ui/Gradient';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack, ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatRupees } from '@/lib/format';
import { useColors } from '@/lib/theme/use-colors';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { type CalculatorId, clearCalculatorForm } from './calculator-forms';
import { CALCULATORS } from './calculator-list';

/** `paise` is `null` until the form is valid. */
type Summary = { label: string; paise: number | null };

/** The headline result above the keyboard, which covers the result card on a small phone. */
function SummaryBar({ label, paise }: Summary) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      testID="summary-bar"
      className="flex-row items-center gap-2 overflow-hidden rounded-card py-1 pe-1 ps-4"
    >
      <Gradient colors={[colors.heroStart, colors.heroEnd]} />
      <View accessible className="flex-1">
        <Text size="compact" color="heroMutedForeground">
          {label}
        </Text>
        <Text
          size="title"
          weight="semibold"
          color="heroForeground"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {paise === null ? '–' : formatRupees(paise)}
        </Text>
      </View>
      <IconButton
        icon={Check}
        variant="hero"
        label={t('calculators.done')}
        onPress={() => Keyboard.dismiss()}
      />
    </View>
  );
}

/** At a large text size the word would crowd out the title. */
function ClearButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return useIsLargeText() ? (
    <IconButton icon={Eraser} label={t('common.clear')} onPress={onPress} />
  ) : (
    <Button variant="plain" label={t('common.clear')} onPress={onPress} />
  );
}

type CalculatorScreenProps = {
  id: CalculatorId;
  /** The fields. */
  children: ReactNode;
  /** The result card and what follows it; `null` until the form is valid. */
  result: ReactNode;
  hasError: boolean;
  summary?: Summary;
};

export function CalculatorScreen({
  id,
  children,
  result,
  hasError,
  summary,
}: CalculatorScreenProps) {
  const { t } = useTranslation();

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={t(`calculators.${id}.title`)}
          onBack={navigateBack}
          actions={<ClearButton onPress={() => clearCalculatorForm(id)} />}
        />
      }
      typingFooter={summary && <SummaryBar {...summary} />}
    >
      {children}
      <View className="mt-1 gap-3">
        {result ?? (
          <HeroCard emblem={<Icon icon={CALCULATORS[id].icon} size={32} color="primary" />}>
            <Text color="heroForeground">
              {t(hasError ? 'calculators.awaitingCorrection' : 'calculators.awaitingInput')}
            </Text>
          </HeroCard>
        )}
      </View>
    </FormScreen>
  );
}
