import { FlashList } from '@shopify/flash-list';
import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footnote } from '@/components/forms/Footnote';
import { ListCardItem } from '@/components/ui/Card';
import { navigateBack, ScreenFrame, ScreenHeader, useContentPadding } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { type Emi, MONTHS_PER_YEAR } from '@/lib/calculators';
import { formatRupees } from '@/lib/format';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { useCalculatorForm } from './calculator-forms';
import { EmiCard } from './EmiCard';
import { evaluateEmiForm } from './evaluate-forms';
import { StackedRow, TableHeader, TableRow } from './ScheduleRow';

// The amounts from which a column overflows on a 360-point screen: ₹10 lakh and ₹10 crore.
const MAX_TABLE_PAYMENT_PAISE = 1e8;
const MAX_TABLE_BALANCE_PAISE = 1e10;

function RoundingNote({ emi }: { emi: Emi }) {
  const { t } = useTranslation();
  if (!emi.hasLevelPayments) return <Footnote>{t('calculators.emi.varyingInstalments')}</Footnote>;

  const last = emi.schedule.at(-1);
  if (!last || last.paymentPaise === emi.emiPaise) return null;
  const amount = formatRupees(last.paymentPaise);
  return <Footnote>{t('calculators.emi.lastInstalment', { amount })}</Footnote>;
}

function ScheduleList({ emi }: { emi: Emi }) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const isTable =
    !useIsLargeText() &&
    emi.emiPaise < MAX_TABLE_PAYMENT_PAISE &&
    emi.principalPaise < MAX_TABLE_BALANCE_PAISE;
  const Row = isTable ? TableRow : StackedRow;

  return (
    <FlashList
      role="list"
      data={emi.schedule}
      contentContainerStyle={contentPadding}
      getItemType={(_, index) => (index % MONTHS_PER_YEAR === 0 ? 'year' : 'month')}
      ListHeaderComponent={
        <View className="gap-3">
          <EmiCard emi={emi} />
          <RoundingNote emi={emi} />
        </View>
      }
      renderItem={({ item: instalment, index }) => {
        const monthNumber = index + 1;
        const isYearStart = index % MONTHS_PER_YEAR === 0;
        const isYearEnd = monthNumber % MONTHS_PER_YEAR === 0;
        return (
          <>
            {isYearStart && (
              <View className="pb-2 pt-3">
                <SectionTitle>
                  {t('calculators.emi.yearNumber', { number: index / MONTHS_PER_YEAR + 1 })}
                </SectionTitle>
              </View>
            )}
            <ListCardItem
              isFirst={isYearStart}
              isLast={isYearEnd || monthNumber === emi.schedule.length}
            >
              {isYearStart && isTable && <TableHeader />}
              <Row monthNumber={monthNumber} instalment={instalment} />
            </ListCardItem>
          </>
        );
      }}
    />
  );
}

export function EmiScheduleScreen() {
  const { t } = useTranslation();
  const [form] = useCalculatorForm('emi');
  const { result: emi } = evaluateEmiForm(form);
  if (!emi) return <Redirect href="/calculators/emi" />;

  return (
    <ScreenFrame
      header={<ScreenHeader title={t('calculators.emi.schedule')} onBack={navigateBack} />}
    >
      <ScheduleList emi={emi} />
    </ScreenFrame>
  );
}
