import Cake from 'lucide-react-native/icons/cake';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import { Footnote } from '@/components/forms/Footnote';
import { Notice } from '@/components/ui/Notice';
import { type Age, computeAge } from '@/lib/calculators';
import { useToday } from '@/lib/clock/use-clock';
import { useFormatter } from '@/lib/i18n/use-formatter';

import { useCalculatorForm } from './calculator-forms';
import { CalculatorScreen } from './CalculatorScreen';
import { DateSpanCard } from './DateSpanCard';

function AgeResult({ age }: { age: Age }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const birthdayLines = [
    { label: t('calculators.age.nextBirthday'), value: formatDate(age.nextBirthday, 'full') },
    { label: t('calculators.age.daysToBirthday'), value: String(age.daysToNextBirthday) },
  ];

  return (
    <>
      <DateSpanCard label={t('calculators.age.title')} span={age} extraLines={birthdayLines} />
      {age.nextBirthday === today && (
        <Notice icon={Cake} message={t('calculators.age.birthdayToday')} />
      )}
      {age.usesMonthEnd && <Footnote>{t('calculators.monthEndNote')}</Footnote>}
    </>
  );
}

export function AgeScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [form, updateForm] = useCalculatorForm('age');
  const { birthDate } = form;
  const onDate = form.onDate ?? today;

  const isBeforeBirth = birthDate !== null && onDate < birthDate;
  const isBirthInFuture = isBeforeBirth && onDate === today;
  const age = birthDate === null || isBeforeBirth ? null : computeAge(birthDate, onDate);

  return (
    <CalculatorScreen id="age" result={age && <AgeResult age={age} />} hasError={isBeforeBirth}>
      <DateField
        label={t('birthStar.date')}
        value={birthDate}
        isBirthDate
        error={isBirthInFuture ? t('birthStar.errors.futureDate') : undefined}
        onChange={(date) => updateForm({ birthDate: date })}
      />
      <DateField
        label={t('calculators.age.onDate')}
        value={onDate}
        error={isBeforeBirth && !isBirthInFuture ? t('calculators.age.beforeBirth') : undefined}
        onChange={(date) => updateForm({ onDate: date })}
      />
    </CalculatorScreen>
  );
}
