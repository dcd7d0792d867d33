import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { FIELD_RULES, getFieldValue } from '@/lib/calculators';

import { useCalculatorForm } from './calculator-forms';
import { CalculatorScreen } from './CalculatorScreen';
import { evaluateBillForm } from './evaluate-forms';
import { NumberField } from './NumberField';
import { AmountResultCard, createAmountLine } from './ResultCard';

function PersonStepper({ value, onChange }: { value: string; onChange: (text: string) => void }) {
  const { t } = useTranslation();
  const { min, max } = FIELD_RULES.personCount;
  const count = getFieldValue(value, FIELD_RULES.personCount);

  function stepCount(step: number): void {
    onChange(String(count === null ? min : count + step));
  }

  return (
    <View className="flex-row gap-1">
      <IconButton
        icon={Minus}
        label={t('calculators.removePerson')}
        isDisabled={count === min}
        onPress={() => stepCount(-1)}
      />
      <IconButton
        icon={Plus}
        label={t('calculators.addPerson')}
        isDisabled={count === max}
        onPress={() => stepCount(1)}
      />
    </View>
  );
}

export function BillSplitScreen() {
  const { t } = useTranslation();
  const [form, updateForm] = useCalculatorForm('billSplit');
  const { result: bill, hasError } = evaluateBillForm(form);

  const isUneven = bill !== null && bill.groups.length > 1;
  const label = t(isUneven ? 'calculators.billSplit.aboutEach' : 'calculators.billSplit.each');
  const paise = bill?.groups[0]?.sharePaise ?? null;

  const result =
    bill && paise !== null ? (
      <AmountResultCard
        label={label}
        paise={paise}
        lines={[
          ...bill.groups.map(({ personCount, sharePaise }) =>
            createAmountLine(t('calculators.billSplit.payers', { count: personCount }), sharePaise),
          ),
          createAmountLine(t('calculators.total'), bill.totalPaise),
        ]}
      />
    ) : null;

  function handlePersonCountChange(personCount: string): void {
    updateForm({ personCount });
  }

  return (
    <CalculatorScreen id="billSplit" result={result} hasError={hasError} summary={{ label, paise }}>
      <NumberField
        label={t('calculators.billSplit.amount')}
        value={form.amount}
        rule={FIELD_RULES.amount}
        onChange={(amount) => updateForm({ amount })}
      />
      <NumberField
        label={t('calculators.billSplit.people')}
        value={form.personCount}
        rule={FIELD_RULES.personCount}
        onChange={handlePersonCountChange}
        accessory={<PersonStepper value={form.personCount} onChange={handlePersonCountChange} />}
      />
    </CalculatorScreen>
  );
}
