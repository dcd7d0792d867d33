import { router } from 'expo-router';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FIELD_RULES } from '@/lib/calculators';

import { type TenureUnit, useCalculatorForm } from './calculator-forms';
import { CalculatorScreen } from './CalculatorScreen';
import { EmiCard } from './EmiCard';
import { evaluateEmiForm, TENURE_RULES } from './evaluate-forms';
import { NumberField } from './NumberField';

const TENURE_UNITS: TenureUnit[] = ['months', 'years'];

function openSchedule(): void {
  Keyboard.dismiss();
  router.navigate('/calculators/emi-schedule');
}

export function EmiScreen() {
  const { t } = useTranslation();
  const [form, updateForm] = useCalculatorForm('emi');
  const { result: emi, hasError } = evaluateEmiForm(form);

  const result = emi && (
    <>
      <EmiCard emi={emi} />
      <Card>
        <ListRow
          icon={Table}
          title={t('calculators.emi.schedule')}
          subtitle={t('calculators.emi.scheduleHint')}
          onPress={openSchedule}
        />
      </Card>
    </>
  );

  return (
    <CalculatorScreen
      id="emi"
      result={result}
      hasError={hasError}
      summary={{ label: t('calculators.emi.result'), paise: emi?.emiPaise ?? null }}
    >
      <NumberField
        label={t('calculators.emi.amount')}
        value={form.amount}
        rule={FIELD_RULES.principal}
        onChange={(amount) => updateForm({ amount })}
      />
      <NumberField
        label={t('calculators.emi.rate')}
        value={form.rate}
        rule={FIELD_RULES.annualRate}
        suffix={t('calculators.emi.rateUnit')}
        onChange={(rate) => updateForm({ rate })}
      />
      <NumberField
        label={t('calculators.emi.tenure')}
        value={form.tenure}
        rule={TENURE_RULES[form.tenureUnit]}
        onChange={(tenure) => updateForm({ tenure })}
        accessory={
          <View className="max-w-full grow">
            <SegmentedControl
              label={t('calculators.emi.tenure')}
              options={TENURE_UNITS.map((value) => ({
                value,
                label: t(`calculators.emi.${value}`),
              }))}
              value={form.tenureUnit}
              onChange={(tenureUnit) => updateForm({ tenureUnit })}
            />
          </View>
        }
      />
    </CalculatorScreen>
  );
}
