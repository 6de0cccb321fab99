import { useState, type FC } from 'react';
import { Keyboard } from 'react-native';
import { useActions } from '@/hooks/planner';
import { useDebounced } from '@/hooks/useDebounced';
import { t } from '@/locales';
import { spotOf } from '@/rules/geo';
import { LIMITS } from '@/rules/limits';
import type { Spot } from '@/rules/model';
import { addressLine } from '@/rules/text';
import { Fact } from '../base/Badge';
import { Notice } from '../base/Notice';
import { Row } from '../base/Row';
import { Txt } from '../base/Txt';
import { TextField } from './TextField';

const TYPING_PAUSE_MS = 300;
const MIN_CHARS = 3;

interface AddressSearchProps {
  label: string;
  typed: string;
  onType(typed: string): void;
  onPick(spot: Spot): void;
}

export const AddressSearch: FC<AddressSearchProps> = ({ label, typed, onType, onPick }) => {
  const { searchAddress } = useActions();
  const [attempt, setAttempt] = useState(0);
  const query = addressLine(typed);
  // Two characters are a whole name in Chinese or Japanese.
  const isEnough = query.length >= MIN_CHARS || (query.length === 2 && query >= '\u2E80');
  const { answer } = useDebounced(isEnough ? `${attempt} ${query}` : null, TYPING_PAUSE_MS, () => searchAddress(query));
  const pick = (spot: Spot): void => {
    Keyboard.dismiss();
    onPick(spotOf(spot));
  };
  return (
    <>
      <TextField
        label={label}
        placeholder={t('search.field')}
        value={typed}
        onChangeText={onType}
        autoCorrect={false}
        returnKeyType="search"
      />
      {isEnough && !answer && <Fact icon="search" tone="muted" text={t('search.searching')} />}
      {answer && answer.kind !== 'found' && (
        <Notice
          tone="warning"
          text={t(`search.${answer.kind}`, LIMITS)}
          action={
            answer.kind === 'tooLong' ? undefined : { label: t('action.retry'), onPress: () => setAttempt(attempt + 1) }
          }
        />
      )}
      {answer?.kind === 'found' && (
        <>
          {answer.hits.map((hit, index) => (
            <Row key={index} icon="location-outline" label={hit.name} detail={hit.address} onPress={() => pick(hit)} />
          ))}
          <Txt variant={answer.hits.length > 0 ? 'caption' : 'body'} tone="muted">
            {t(answer.hits.length > 0 ? 'search.credit' : 'search.empty')}
          </Txt>
        </>
      )}
    </>
  );
};
