import Constants from 'expo-constants';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/artwork/Logo';
import { Card } from '@/components/ui/Card';
import { navigateBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';

const SECTIONS = [
  { name: 'method', paragraphs: ['engine', 'sunrise', 'differences'] },
  { name: 'privacy', paragraphs: ['onDevice'] },
  { name: 'credits', paragraphs: ['cities', 'streams', 'artwork', 'translations'] },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;

  return (
    <Screen header={<ScreenHeader title={t('about.title')} onBack={navigateBack} />}>
      <View className="items-center gap-1">
        <Logo size={72} />
        <Text size="title" weight="semibold" align="center">
          {t('common.appName')}
        </Text>
        {version && (
          <Text size="small" color="mutedForeground" align="center">
            {t('about.version', { version })}
          </Text>
        )}
      </View>
      {SECTIONS.map(({ name, paragraphs }) => (
        <Fragment key={name}>
          <SectionTitle>{t(`about.sections.${name}`)}</SectionTitle>
          <Card className="gap-3 p-4">
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} size="small">
                {t(`about.paragraphs.${paragraph}`)}
              </Text>
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
