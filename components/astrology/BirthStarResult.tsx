import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footnote } from '@/components/forms/Footnote';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { BirthDetails } from '@/lib/birth-details/birth-details-store';
import type { BirthResult } from '@/lib/birth-details/birth-result';
import { splitTime } from '@/lib/birth-details/clock-time';
import { getCity, getCityName } from '@/lib/cities';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { useLanguage } from '@/lib/i18n/use-language';

import { describeBirthResult } from './describe-birth-result';
import { PossibleStarList } from './PossibleStarList';
import { RashiIcon } from './RashiIcon';
import { SummaryCard } from './SummaryCard';

function DetailList({ date, time, cityId }: BirthDetails) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate, formatClockTime } = useFormatter();
  const city = cityId === null ? undefined : getCity(cityId);
  const clockTime = time === null ? null : splitTime(time);
  const timeText = clockTime
    ? formatClockTime(clockTime.hour, clockTime.minute)
    : t('birthStar.unknownTime');

  return (
    <ListCard>
      <ListRow
        icon={CalendarDays}
        title={formatDate(date, 'full')}
        subtitle={t('birthStar.date')}
      />
      <ListRow icon={Clock} title={timeText} subtitle={t('birthStar.time')} />
      {city && (
        <ListRow
          icon={MapPin}
          title={getCityName(city, language)}
          subtitle={t('birthStar.place')}
        />
      )}
    </ListCard>
  );
}

type BirthStarResultProps = {
  details: BirthDetails;
  result: BirthResult;
  onEdit: () => void;
  onDelete: () => void;
};

export function BirthStarResult({ details, result, onEdit, onDelete }: BirthStarResultProps) {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <>
      <SummaryCard
        {...describeBirthResult(t, result)}
        emblem={<RashiIcon rashi={result.rashi} size={44} color="primary" />}
      />
      {result.star === null && <PossibleStarList stars={result.possibleStars} />}
      {details.time === null && <Footnote>{t('birthStar.padaNeedsTime')}</Footnote>}
      {result.clock !== 'standard' && (
        <Notice icon={Info} message={t(`birthStar.clockNotes.${result.clock}`)} />
      )}
      <SectionTitle>{t('birthStar.details')}</SectionTitle>
      <DetailList {...details} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="outline"
          icon={Pencil}
          label={t('common.edit')}
          onPress={onEdit}
          className="max-w-full grow"
        />
        <Button
          variant="danger"
          icon={Trash}
          label={t('common.delete')}
          onPress={() => setIsConfirmingDelete(true)}
          className="max-w-full grow"
        />
      </View>
      <Footnote>{t('birthStar.privacy')}</Footnote>
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('birthStar.deleteTitle')}
          message={t('birthStar.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
