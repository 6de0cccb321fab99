import { useState, type FC, type ReactNode } from 'react';
import { usePlanner } from '@/hooks/planner';
import { t } from '@/locales';
import { spotOf } from '@/rules/geo';
import type { Spot } from '@/rules/model';
import { Button } from '../base/Button';
import { Row } from '../base/Row';
import { Inline } from '../base/Stack';
import { AddressSearch } from './AddressSearch';
import { Pills } from './Pills';

interface SpotFieldProps {
  /** Names the search field for screen readers. */
  label: string;
  spot: Spot | null;
  onChange(spot: Spot | null): void;
  withPlaces?: boolean;
  initialText?: string;
  /** More buttons for a chosen spot. */
  children?: ReactNode;
}

/** A saved Place or a search result. What was typed is still there after "Change". */
export const SpotField: FC<SpotFieldProps> = ({
  label,
  spot,
  onChange,
  withPlaces = true,
  initialText = '',
  children,
}) => {
  const places = usePlanner((state) => state.places);
  const [typed, setTyped] = useState(initialText);
  if (spot) {
    return (
      <>
        <Row icon="location" label={spot.name} detail={spot.address === spot.name ? undefined : spot.address} />
        <Inline wrap>
          <Button small label={t('search.change')} onPress={() => onChange(null)} />
          {children}
        </Inline>
      </>
    );
  }
  const pickPlace = (index: number): void => {
    const place = places[index];
    if (place) onChange(spotOf(place));
  };
  return (
    <>
      {withPlaces && places.length > 0 && (
        <Pills
          label={t('places.title')}
          options={[...places.keys()]}
          labelOf={(index) => places[index]?.name ?? ''}
          iconOf={() => 'bookmark-outline'}
          chosen={null}
          onPress={pickPlace}
        />
      )}
      <AddressSearch label={label} typed={typed} onType={setTyped} onPick={onChange} />
    </>
  );
};
