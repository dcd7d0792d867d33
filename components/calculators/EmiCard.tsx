import { useTranslation } from 'react-i18next';

import type { Emi } from '@/lib/calculators';

import { AmountResultCard, createAmountLine } from './ResultCard';

export function EmiCard({ emi }: { emi: Emi }) {
  const { t } = useTranslation();
  return (
    <AmountResultCard
      label={t('calculators.emi.result')}
      paise={emi.emiPaise}
      lines={[
        createAmountLine(t('calculators.emi.principal'), emi.principalPaise, 'heroForeground'),
        createAmountLine(t('calculators.emi.interest'), emi.interestPaise, 'primary'),
        createAmountLine(t('calculators.emi.totalPayable'), emi.totalPaise),
      ]}
    />
  );
}
