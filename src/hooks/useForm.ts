import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useFormik, type FormikConfig, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { t } from '@/locales';
import type { Fault } from '@/rules/forms';
import { LIMITS } from '@/rules/limits';
import { useActions } from './planner';

/** What `FormPage` needs of a form. */
export interface FormFrame {
  submit(): void;
  submitCount: number;
  busy: boolean;
  /** Set while the user is being asked whether to throw their input away. */
  leaving: { discard(): void; stay(): void } | null;
}

export interface Form<Values> extends FormFrame {
  values: Values;
  set<Field extends keyof Values & string>(field: Field, value: Values[Field]): void;
  setAll(values: Values): void;
  errorOf(field: keyof Values & string): string | undefined;
  /** Leaves the screen after a save, without the question. */
  finish(message: string): void;
}

export const faultWords = (fault: Fault): string => t(`fault.${fault}`, LIMITS);

export const useForm = <Values extends FormikValues>(config: FormikConfig<Values>): Form<Values> => {
  const navigation = useNavigation();
  const { announce, feel } = useActions();
  const formik = useFormik(config);
  const saved = useRef(false);
  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(formik.dirty, ({ data }) =>
    saved.current ? navigation.dispatch(data.action) : setExit(data.action),
  );
  return {
    values: formik.values,
    submitCount: formik.submitCount,
    busy: formik.isSubmitting,
    submit: () => {
      if (!formik.isSubmitting && !saved.current) void formik.submitForm();
    },
    set: (field, value) => {
      void formik.setFieldTouched(field, true, false);
      void formik.setFieldValue(field, value);
    },
    setAll: (values) => void formik.setValues(values),
    errorOf: (field) => {
      const fault = formik.errors[field];
      // A field that is empty may only be on its way to being filled in.
      const value: unknown = formik.values[field];
      const isFilled = Array.isArray(value) ? value.length > 0 : Boolean(value);
      const shown = formik.submitCount > 0 || (formik.touched[field] && isFilled);
      return typeof fault === 'string' && shown ? faultWords(fault as Fault) : undefined;
    },
    finish: (body) => {
      saved.current = true;
      feel('press');
      announce({ body });
      navigation.goBack();
    },
    leaving: exit && { discard: () => navigation.dispatch(exit), stay: () => setExit(null) },
  };
};
