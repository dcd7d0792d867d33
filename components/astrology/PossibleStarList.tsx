import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { PossibleStar } from '@/lib/birth-details/birth-result';
import { useFormatter } from '@/lib/i18n/use-formatter';

import { getRashiLabel, getStarName } from './describe-birth-result';
import { RashiIcon } from './RashiIcon';

export function PossibleStarList({ stars }: { stars: PossibleStar[] }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatter();

  function describeInterval({ from, until }: PossibleStar): string {
    const start = from && formatClockTime(from.hour, from.minute);
    const end = until && formatClockTime(until.hour, until.minute);
    if (start === null) return t('birthStar.bornBefore', { time: end });
    if (end === null) return t('birthStar.bornAfter', { time: start });
    return t('birthStar.bornBetween', { start, end });
  }

  return (
    <>
      <SectionTitle>{t('birthStar.possibleStars')}</SectionTitle>
      <ListCard>
        {stars.map((star) => (
          <ListRow
            key={`${star.nakshatra}-${star.rashi}`}
            leading={<RashiIcon rashi={star.rashi} size={26} color="primaryText" />}
            title={`${getStarName(t, star)} · ${getRashiLabel(t, star.rashi)}`}
            subtitle={describeInterval(star)}
          />
        ))}
      </ListCard>
    </>
  );
}
