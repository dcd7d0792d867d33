import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { usePlayback } from '@/lib/playback/use-playback';

import { SleepTimerSheet } from './SleepTimerSheet';

export function SleepTimerButton() {
  const { t } = useTranslation();
  const isTimerOn = usePlayback((state) => state.sleepDeadline !== null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Timer}
        variant={isTimerOn ? 'accent' : 'outline'}
        label={t('radio.sleepTimer')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SleepTimerSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
