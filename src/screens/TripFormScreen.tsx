import { useState, type FC } from 'react';
import { Fact } from '@/components/base/Badge';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Notice } from '@/components/base/Notice';
import { Row } from '@/components/base/Row';
import { Sheet } from '@/components/base/Sheet';
import { Txt } from '@/components/base/Txt';
import { FormPage, Question } from '@/components/fields/FormPage';
import { LeadField } from '@/components/fields/LeadField';
import { ModePills } from '@/components/fields/ModePills';
import { SpotField } from '@/components/fields/SpotField';
import { TextField } from '@/components/fields/TextField';
import { WhenField } from '@/components/fields/WhenField';
import { TripPlan } from '@/components/trip/TripPlan';
import { useActions, useFormats, useIsPro, useNow, usePlanner } from '@/hooks/planner';
import { faultWords } from '@/hooks/useForm';
import { useRefusal } from '@/hooks/useRefusal';
import { useTripForm, type TripFormModel } from '@/hooks/useTripForm';
import { t } from '@/locales';
import { longRouteWords, startWords } from '@/locales/trips';
import type { ScreenProps } from '@/navigation/routes';
import { whereaboutsOf } from '@/rules/calendar/location';
import { placeAt } from '@/rules/geo';
import { placeRefusal } from '@/rules/limits';
import type { Spot } from '@/rules/model';

const SavePlaceButton: FC<{ spot: Spot }> = ({ spot }) => {
  const { savePlace, announce } = useActions();
  const accepted = useRefusal();
  const places = usePlanner((state) => state.places);
  const locked = placeRefusal(places.length, useIsPro()) === 'needsPro';
  if (placeAt(spot, places)) return null;
  const save = (): unknown =>
    accepted(savePlace({ name: spot.name, spot })) && announce({ body: t('toast.placeSaved') });
  return <Button small icon="bookmark-outline" label={t('tripForm.savePlace')} locked={locked} onPress={save} />;
};

const PlanQuestion: FC<TripFormModel> = ({ form, preview, checkAgain, lacks }) => {
  if (preview === null || preview?.needsStart) return null;
  const missing = preview?.needsMinutes && lacks === 'minutes' && preview.trip.travelMin === null;
  const error = form.errorOf('manual') ?? (missing ? faultWords('badMinutes') : undefined);
  const retry = { label: t('action.retry'), onPress: checkAgain };
  return (
    <Question title={t('tripForm.preview')} icon="sparkles-outline" error={error}>
      {!preview && <Fact icon="hourglass-outline" tone="muted" text={t('tripForm.checking')} />}
      {preview?.needsMinutes && preview.trip.problem && (
        <Notice tone="warning" text={t(`problem.${preview.trip.problem}`)} action={retry} />
      )}
      {(preview?.needsMinutes || error) && (
        <>
          <Txt variant="strong">{t('tripForm.manual')}</Txt>
          <TextField
            label={t('tripForm.manual')}
            inputMode="numeric"
            value={form.values.manual}
            onChangeText={(typed) => form.set('manual', typed)}
          />
          <Txt tone="muted">{t('tripForm.manualHelp')}</Txt>
        </>
      )}
      {preview && preview.trip.travelMin !== null && (
        <TripPlan trip={preview.needsMinutes ? { ...preview.trip, problem: null } : preview.trip} />
      )}
    </Question>
  );
};

const StartQuestion: FC<TripFormModel> = ({ form, preview, lacks }) => {
  const [choosing, setChoosing] = useState(false);
  const { from } = form.values;
  const needed = from === null && (preview?.needsStart ?? lacks === 'start');
  const picking = choosing || needed || from !== null;
  const chosenForUser = preview && startWords(preview.trip);
  return (
    <Question
      title={t('tripForm.from')}
      icon="home-outline"
      help={picking ? t('tripForm.fromHelp') : t('tripForm.fromAuto')}
      error={needed ? t('problem.noStart') : undefined}
    >
      {picking ? (
        <SpotField label={t('tripForm.fromField')} spot={from} onChange={(spot) => form.set('from', spot)} />
      ) : (
        <Row
          icon="navigate-outline"
          label={t('tripForm.chooseStart')}
          detail={chosenForUser ? t('tripForm.fromNow', { start: chosenForUser }) : undefined}
          onPress={() => setChoosing(true)}
        />
      )}
    </Question>
  );
};

export const TripFormScreen: FC<ScreenProps<'TripForm'>> = ({ route: { params } }) => {
  const model = useTripForm(params);
  const { form, preview, longRoute } = model;
  const { values, set, errorOf } = form;
  const formats = useFormats();
  const now = useNow();
  const eventLocation = usePlanner(({ tasks }) => tasks.find(({ id }) => id === params.taskId)?.source?.location ?? '');
  const eventPlace = whereaboutsOf(eventLocation, []);
  const leaveAt = preview?.needsStart ? null : preview?.trip.leaveAt;
  const summary = leaveAt ? (
    <Txt variant="strong" tone="primary" centred>
      {t('tripForm.summary', { leave: formats.moment(leaveAt, now) })}
    </Txt>
  ) : null;

  return (
    <FormPage
      form={form}
      title={t(params.tripId ? 'tripForm.edit' : 'tripForm.new')}
      subtitle={t('tripForm.subtitle')}
      saveLabel={t('tripForm.save')}
      summary={summary}
    >
      <Question title={t('tripForm.to')} icon="flag-outline" error={errorOf('to')}>
        <SpotField
          label={t('tripForm.toField')}
          spot={values.to}
          onChange={(spot) => set('to', spot)}
          initialText={eventPlace.kind === 'query' ? eventPlace.query : ''}
        >
          {values.to && <SavePlaceButton spot={values.to} />}
        </SpotField>
      </Question>
      <Question title={t('tripForm.when')} icon="time-outline" error={errorOf('arriveAt')}>
        <WhenField at={values.arriveAt} onChange={(at) => set('arriveAt', at)} />
      </Question>
      <PlanQuestion {...model} />
      <StartQuestion {...model} />
      <Question title={t('tripForm.mode')} icon="speedometer-outline">
        <ModePills mode={values.mode} onChange={(mode) => set('mode', mode)} />
      </Question>
      <Question title={t('tripForm.lead')} icon="cafe-outline" error={errorOf('lead')}>
        <LeadField typed={values.lead} onChange={(typed) => set('lead', typed)} />
      </Question>
      <Card>
        <Row
          icon="alarm-outline"
          label={t('tripForm.alarm')}
          on={values.alarm}
          onPress={() => set('alarm', !values.alarm)}
        />
        <Txt tone="muted">{t('tripForm.alarmHelp')}</Txt>
      </Card>
      <Question
        title={t('tripForm.title')}
        icon="create-outline"
        help={t('tripForm.titleHelp')}
        error={errorOf('title')}
      >
        <TextField
          label={t('tripForm.title')}
          placeholder={values.to?.name}
          value={values.title}
          onChangeText={(typed) => set('title', typed)}
        />
      </Question>
      {longRoute && (
        <Sheet
          title={t('trip.longTitle')}
          body={longRouteWords(longRoute.trip, formats)}
          confirm={{ label: t('action.confirm'), onPress: longRoute.confirm }}
          closeLabel={t('action.edit')}
          onClose={longRoute.edit}
        />
      )}
    </FormPage>
  );
};
