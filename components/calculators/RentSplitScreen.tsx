import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/forms/Footnote';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { FIELD_RULES } from '@/lib/calculators';
import { formatRupees } from '@/lib/format';

import { useCalculatorForm } from './calculator-forms';
import { CalculatorScreen } from './CalculatorScreen';
import { evaluateRentForm } from './evaluate-forms';
import { NumberField } from './NumberField';
import { AmountResultCard, createAmountLine } from './ResultCard';

export function RentSplitScreen() {
  const { t } = useTranslation();
  const [form, updateForm] = useCalculatorForm('rentSplit');
  const [focusedIndex, setFocusedIndex] = useState(0);
  const { result: rent, hasError } = evaluateRentForm(form);
  const { weights } = form;

  function getPersonName(index: number): string {
    return t('calculators.rentSplit.person', { number: index + 1 });
  }

  function changeWeight(changedIndex: number, text: string): void {
    updateForm({
      weights: weights.map((weight, index) => (index === changedIndex ? text : weight)),
    });
  }

  function removePerson(removedIndex: number): void {
    updateForm({ weights: weights.filter((_, index) => index !== removedIndex) });
  }

  const result = rent && (
    <AmountResultCard
      label={t('calculators.rentSplit.amount')}
      paise={rent.totalPaise}
      lines={rent.sharesPaise.map((paise, index) => createAmountLine(getPersonName(index), paise))}
    />
  );

  return (
    <CalculatorScreen
      id="rentSplit"
      result={result}
      hasError={hasError}
      summary={{
        label: getPersonName(focusedIndex),
        paise: rent?.sharesPaise[focusedIndex] ?? null,
      }}
    >
      <NumberField
        label={t('calculators.rentSplit.amount')}
        value={form.amount}
        rule={FIELD_RULES.amount}
        onChange={(amount) => updateForm({ amount })}
        onFocus={() => setFocusedIndex(0)}
      />
      <Footnote>{t('calculators.rentSplit.hint')}</Footnote>
      {weights.map((weight, index) => {
        const sharePaise = rent?.sharesPaise[index];
        return (
          <NumberField
            key={index}
            label={t('calculators.rentSplit.share', { number: index + 1 })}
            value={weight}
            rule={FIELD_RULES.weight}
            suffix={sharePaise === undefined ? undefined : formatRupees(sharePaise)}
            onChange={(text) => changeWeight(index, text)}
            onFocus={() => setFocusedIndex(index)}
            accessory={
              weights.length > FIELD_RULES.personCount.min && (
                <IconButton
                  icon={X}
                  label={t('calculators.rentSplit.removeNumbered', { number: index + 1 })}
                  onPress={() => removePerson(index)}
                />
              )
            }
          />
        );
      })}
      <Button
        variant="outline"
        icon={Plus}
        label={t('calculators.addPerson')}
        isDisabled={weights.length >= FIELD_RULES.personCount.max}
        onPress={() => updateForm({ weights: [...weights, '1'] })}
      />
    </CalculatorScreen>
  );
}
