import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';

import type { CalculatorId } from './calculator-forms';
import { CALCULATORS } from './calculator-list';

function CalculatorLinks({ ids }: { ids: CalculatorId[] }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {ids.map((id) => (
        <ListRow
          key={id}
          icon={CALCULATORS[id].icon}
          title={t(`calculators.${id}.title`)}
          subtitle={t(`calculators.${id}.description`)}
          onPress={() => router.navigate(CALCULATORS[id].path)}
        />
      ))}
    </ListCard>
  );
}

export function CalculatorListScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('calculators.title')} onBack={navigateBack} />}>
      <SectionTitle>{t('calculators.moneySection')}</SectionTitle>
      <CalculatorLinks ids={['emi', 'gst', 'billSplit', 'rentSplit']} />
      <SectionTitle>{t('calculators.datesSection')}</SectionTitle>
      <CalculatorLinks ids={['dateDifference', 'age']} />
    </Screen>
  );
}
