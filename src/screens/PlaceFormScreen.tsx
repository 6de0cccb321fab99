import { useState, type FC } from 'react';
import { DeleteButton } from '@/components/base/DeleteButton';
import { FormPage, Question } from '@/components/fields/FormPage';
import { SpotField } from '@/components/fields/SpotField';
import { TextField } from '@/components/fields/TextField';
import { useActions, usePlanner } from '@/hooks/planner';
import { useForm, type Form } from '@/hooks/useForm';
import { useRefusal } from '@/hooks/useRefusal';
import { t } from '@/locales';
import type { ScreenProps } from '@/navigation/routes';
import { placeForm, type PlaceDraft } from '@/rules/forms';
import type { Spot } from '@/rules/model';

export const PlaceFormScreen: FC<ScreenProps<'PlaceForm'>> = ({ route }) => {
  const { id } = route.params;
  const actions = useActions();
  const accepted = useRefusal();
  const place = usePlanner(({ places }) => places.find((other) => other.id === id));
  const [config] = useState(() => ({
    initialValues: { name: place?.name ?? '', spot: place ?? null },
    validationSchema: placeForm(),
  }));
  const form: Form<PlaceDraft> = useForm<PlaceDraft>({
    ...config,
    onSubmit: async (draft) => accepted(actions.savePlace(draft, id)) && form.finish(t('toast.placeSaved')),
  });
  const { values, errorOf } = form;
  const pick = (spot: Spot | null): void => form.setAll({ spot, name: values.name || (spot?.name ?? '') });
  const remove = (placeId: string): void => {
    actions.deletePlace(placeId);
    form.finish(t('places.deleted'));
  };
  return (
    <FormPage form={form} title={t(id ? 'places.edit' : 'places.add')} saveLabel={t('places.save')}>
      <Question
        title={t('places.address')}
        icon="location-outline"
        help={id ? t('places.moveHelp') : undefined}
        error={errorOf('spot')}
      >
        <SpotField label={t('places.address')} spot={values.spot} withPlaces={false} onChange={pick} />
      </Question>
      <Question title={t('places.name')} icon="create-outline" error={errorOf('name')}>
        <TextField label={t('places.name')} value={values.name} onChangeText={(typed) => form.set('name', typed)} />
      </Question>
      {id !== undefined && (
        <DeleteButton title={t('places.deleteTitle')} body={t('places.deleteBody')} onDelete={() => remove(id)} />
      )}
    </FormPage>
  );
};
