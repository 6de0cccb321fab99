import { decode } from '@mapbox/polyline';
import { useState, type FC } from 'react';
import { useActions, useFormats, useNow, usePlanner } from '@/hooks/planner';
import { t } from '@/locales';
import { startWords } from '@/locales/trips';
import type { Trip } from '@/rules/model';
import { isOpen } from '@/rules/trips';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { Inline } from '../base/Stack';
import { Txt } from '../base/Txt';
import { GoogleMap } from './GoogleMap';
import { RouteOutline } from './RouteOutline';

export const RouteCard: FC<{ trip: Trip }> = ({ trip }) => {
  const { recheckTrip } = useActions();
  const formats = useFormats();
  const now = useNow();
  const hasMap = usePlanner((state) => state.build.hasMap);
  const [showsMap, setShowsMap] = useState(false);
  const [checking, setChecking] = useState(false);
  const points = decode(trip.route?.outline ?? '').map(([lat, lng]) => ({ lat, lng }));
  const summary = [
    trip.route?.distanceKm && formats.distance(trip.route.distanceKm),
    startWords(trip),
    t('tripDetail.to', { name: trip.name }),
  ];
  const check = (): void => {
    setChecking(true);
    void recheckTrip(trip.id).then(() => setChecking(false));
  };
  return (
    <Card title={t('tripDetail.route')} icon="map-outline">
      {showsMap ? (
        <GoogleMap points={points.length > 0 ? points : [trip]} />
      ) : (
        points.length > 1 && <RouteOutline points={points} />
      )}
      <Txt>{summary.filter(Boolean).join(' ')}</Txt>
      <Inline wrap>
        {isOpen(trip, now) && (
          <Button small icon="refresh" label={t('tripDetail.checkAgain')} busy={checking} onPress={check} />
        )}
        {hasMap && !showsMap && (
          <Button small icon="map-outline" label={t('tripDetail.showMap')} onPress={() => setShowsMap(true)} />
        )}
      </Inline>
      {hasMap && (
        <Txt variant="caption" tone="muted">
          {t('tripDetail.mapNote')}
        </Txt>
      )}
    </Card>
  );
};
