import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { PeriodKind } from '@/lib/panchang';

import type { Limb } from './limbs';

export type Topic = Limb | PeriodKind | 'tarabalam' | 'chandrabalam' | 'chandrashtama';

export function ExplanationSheet({ topic, onClose }: { topic: Topic; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`topics.${topic}.name`)} onClose={onClose}>
      <Card className="p-4">
        <Text>{t(`topics.${topic}.explanation`)}</Text>
      </Card>
    </Sheet>
  );
}
