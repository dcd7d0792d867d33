import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldLabel } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FIELD_RULES, GST_MODES, GST_RATES } from '@/lib/calculators';

import { useCalculatorForm } from './calculator-forms';
import { CalculatorScreen } from './CalculatorScreen';
import { evaluateGstForm } from './evaluate-forms';
import { NumberField } from './NumberField';
import { AmountResultCard, createAmountLine } from './ResultCard';

export function GstScreen() {
  const { t } = useTranslation();
  const [form, updateForm] = useCalculatorForm('gst');
  const { result: gst, hasError } = evaluateGstForm(form);

  const isAdding = form.mode === 'add';
  const netLabel = t('calculators.gst.withoutTax');
  const grossLabel = t('calculators.gst.withTax');
  const resultLabel = isAdding ? grossLabel : netLabel;
  const resultField = isAdding ? 'grossPaise' : 'netPaise';
  const halfRate = { rate: form.rate / 2 };

  const result = gst && (
    <AmountResultCard
      label={resultLabel}
      paise={gst[resultField]}
      lines={[
        createAmountLine(netLabel, gst.netPaise, 'heroForeground'),
        createAmountLine(t('calculators.gst.cgst', halfRate), gst.cgstPaise, 'primary'),
        createAmountLine(t('calculators.gst.sgst', halfRate), gst.sgstPaise, 'primary'),
        createAmountLine(t('calculators.gst.totalTax'), gst.taxPaise),
      ]}
    />
  );

  return (
    <CalculatorScreen
      id="gst"
      result={result}
      hasError={hasError}
      summary={{ label: resultLabel, paise: gst?.[resultField] ?? null }}
    >
      <SegmentedControl
        label={t('calculators.gst.title')}
        options={GST_MODES.map((value) => ({ value, label: t(`calculators.gst.${value}`) }))}
        value={form.mode}
        onChange={(mode) => updateForm({ mode })}
      />
      <NumberField
        label={isAdding ? netLabel : grossLabel}
        value={form.amount}
        rule={FIELD_RULES.amount}
        onChange={(amount) => updateForm({ amount })}
      />
      <View>
        <FieldLabel>{t('calculators.gst.rate')}</FieldLabel>
        <View
          role="radiogroup"
          aria-label={t('calculators.gst.rate')}
          className="-mx-1 flex-row flex-wrap"
        >
          {GST_RATES.map((rate) => (
            <View key={rate} className="min-w-[25%] px-1">
              <Chip
                label={`${rate}%`}
                isSelected={rate === form.rate}
                onPress={() => updateForm({ rate })}
              />
            </View>
          ))}
        </View>
      </View>
    </CalculatorScreen>
  );
}
