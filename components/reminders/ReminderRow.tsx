import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateBadge } from '@/components/calendar/DateBadge';
import { SwipeArea } from '@/components/calendar/SwipeArea';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { addDays, splitDate } from '@/lib/civil-date';
import { useToday } from '@/lib/clock/use-clock';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { useTerms } from '@/lib/i18n/use-terms';
import type { Reminder } from '@/lib/reminders/planner';
import { isDeliverable } from '@/lib/reminders/reminders-state';
import { useRemindersController, useRemindersState } from '@/lib/reminders/use-reminders';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { useReminderTimeText } from './use-reminder-time-text';

const DELETE_SWIPE_DISTANCE = 110;

type ReminderRowProps = { reminder: Reminder; onOpenDate: (date: string) => void };

/** A swipe in either direction deletes the reminder, as do a button and an accessibility action. */
export function ReminderRow({ reminder, onOpenDate }: ReminderRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const festival = useTerms().getFestivalName(reminder);
  const time = useReminderTimeText();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const controller = useRemindersController();
  const isSet = useRemindersState((state) => isDeliverable(state, reminder.id));

  const notifyDate = addDays(reminder.date, -1);
  const dateStyle =
    splitDate(notifyDate).year === splitDate(today).year ? 'dayMonth' : 'dayMonthYear';
  const subtitleWithBadge = isSet
    ? t('reminders.dateAtTime', { date: formatDate(notifyDate, dateStyle), time })
    : t('reminders.notSet');
  // Without the badge, the reminder's own date would be mistaken for the festival's.
  const linesWithoutBadge = [
    formatDate(reminder.date, dateStyle),
    isSet ? t('reminders.dayBefore', { time }) : t('reminders.notSet'),
  ];

  function deleteReminder(): void {
    void controller.setReminder(reminder, false);
  }

  return (
    <View>
      <View className="absolute inset-0 flex-row items-center justify-between bg-inauspicious-surface px-6">
        <Icon icon={Trash2} color="inauspicious" />
        <Icon icon={Trash2} color="inauspicious" />
      </View>
      <SwipeArea
        testID={`reminder-${reminder.id}`}
        minDistance={DELETE_SWIPE_DISTANCE}
        dragRatio={1}
        onSwipe={deleteReminder}
      >
        <View className="flex-row items-center bg-card pe-1">
          <Touchable
            label={[festival, ...linesWithoutBadge].join(', ')}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') deleteReminder();
            }}
            onPress={() => onOpenDate(reminder.date)}
            className="min-h-[60px] flex-1 flex-row items-center gap-3 py-2 ps-3.5"
          >
            {!isLargeText && <DateBadge date={reminder.date} today={today} caption="month" />}
            <View className="flex-1">
              <Text weight="semibold">{festival}</Text>
              <Text size="small" color={isSet ? 'mutedForeground' : 'inauspicious'}>
                {isLargeText ? linesWithoutBadge.join('\n') : subtitleWithBadge}
              </Text>
            </View>
          </Touchable>
          <IconButton
            icon={Trash2}
            variant="plain"
            label={t('reminders.delete', { festival })}
            onPress={deleteReminder}
          />
        </View>
      </SwipeArea>
    </View>
  );
}
