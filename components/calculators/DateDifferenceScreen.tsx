import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import { Footnote } from '@/components/forms/Footnote';
import { computeDateDifference } from '@/lib/calculators';
import { useToday } from '@/lib/clock/use-clock';

import { useCalculatorForm } from './calculator-forms';
import { CalculatorScreen } from './CalculatorScreen';
import { DateSpanCard } from './DateSpanCard';

export function DateDifferenceScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [form, updateForm] = useCalculatorForm('dateDifference');
  const endDate = form.endDate ?? today;
  const span = form.startDate === null ? null : computeDateDifference(form.startDate, endDate);

  const result = span && (
    <>
      <DateSpanCard label={t('calculators.dateDifference.description')} span={span} />
      {span.usesMonthEnd && <Footnote>{t('calculators.monthEndNote')}</Footnote>}
    </>
  );

  return (
    <CalculatorScreen id="dateDifference" result={result} hasError={false}>
      <DateField
        label={t('calculators.dateDifference.start')}
        value={form.startDate}
        onChange={(startDate) => updateForm({ startDate })}
      />
      <DateField
        label={t('calculators.dateDifference.end')}
        value={endDate}
        onChange={(date) => updateForm({ endDate: date })}
      />
    </CalculatorScreen>
  );
}
