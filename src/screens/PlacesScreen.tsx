import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { Badge } from '@/components/base/Badge';
import { Blank } from '@/components/base/Blank';
import { Button, type ButtonProps } from '@/components/base/Button';
import { StripedCard } from '@/components/base/Card';
import { TabPage } from '@/components/base/Page';
import { Inline } from '@/components/base/Stack';
import { Txt } from '@/components/base/Txt';
import { useIsPro, usePlanner } from '@/hooks/planner';
import { useRefusal } from '@/hooks/useRefusal';
import { t } from '@/locales';
import { placeRefusal } from '@/rules/limits';
import { BASE_BUFFER_MIN } from '@/rules/trips';

export const PlacesScreen: FC = () => {
  const navigation = useNavigation();
  const accepted = useRefusal();
  const places = usePlanner((state) => state.places);
  const stats = usePlanner((state) => state.placeStats);
  const refusal = placeRefusal(places.length, useIsPro());
  const add: ButtonProps = {
    kind: 'main',
    icon: 'add',
    label: t('places.add'),
    locked: refusal === 'needsPro',
    onPress: () => accepted(refusal) && navigation.navigate('PlaceForm', {}),
  };
  return (
    <TabPage title={t('places.title')} subtitle={t('places.subtitle')}>
      {places.map(({ id, name, address }) => {
        const minutes = stats.find(({ placeId }) => placeId === id)?.learnedBufferMin ?? BASE_BUFFER_MIN;
        return (
          <StripedCard
            key={id}
            tone="primary"
            accessibilityHint={t('places.edit')}
            onPress={() => navigation.navigate('PlaceForm', { id })}
          >
            <Inline wrap spread gap="xs">
              <Txt variant="title">{name}</Txt>
              <Badge tone="primary" text={t('places.buffer', { minutes })} />
            </Inline>
            <Txt tone="muted">{address}</Txt>
          </StripedCard>
        );
      })}
      {places.length > 0 ? (
        <Button {...add} />
      ) : (
        <Blank icon="location-outline" title={t('places.empty')} body={t('places.emptyBody')} action={add} />
      )}
    </TabPage>
  );
};
