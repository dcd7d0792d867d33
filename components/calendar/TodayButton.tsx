import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useContentPadding } from '@/components/ui/Screen';
import { useFloatingShadow } from '@/components/ui/use-floating-shadow';

/** The room that scrolling content leaves for the button. */
export const TODAY_BUTTON_CLEARANCE = 56;

/** Floats above the tab bar while another month is shown. */
export function TodayButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { paddingBottom } = useContentPadding();
  const shadow = useFloatingShadow();
  return (
    <View
      className="absolute self-center rounded-control"
      style={{ bottom: paddingBottom - 8, ...shadow }}
    >
      <Button icon={CalendarCheck} label={t('common.today')} onPress={onPress} />
    </View>
  );
}
