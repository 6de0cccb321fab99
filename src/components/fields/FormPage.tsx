import { createContext, useContext, useEffect, useEffectEvent, useRef, type FC, type ReactNode } from 'react';
import type { ScrollViewInstance } from 'react-native';
import type { FormFrame } from '@/hooks/useForm';
import { t } from '@/locales';
import { space } from '@/theme';
import { ErrorLine } from '../base/Badge';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import type { IconName } from '../base/Icon';
import { Page, type PageProps } from '../base/Page';
import { Sheet } from '../base/Sheet';
import { Txt } from '../base/Txt';

/** `stops` counts the saves that were turned down, and `reveal` scrolls to a question that stopped one. */
const Faults = createContext({ stops: 0, reveal: (_y: number): void => {} });

interface FormPageProps extends Pick<PageProps, 'title' | 'subtitle' | 'children'> {
  form: FormFrame;
  saveLabel: string;
  /** A line above the Save button. */
  summary?: ReactNode;
}

export const FormPage: FC<FormPageProps> = ({ form, saveLabel, summary, children, ...heading }) => {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const stops = form.busy ? 0 : form.submitCount;
  const revealedFor = useRef(0);
  // Questions report in the order of the page, so the first one wins.
  const reveal = (y: number): void => {
    if (revealedFor.current !== stops) scrollRef.current?.scrollTo({ y: y - space.sm });
    revealedFor.current = stops;
  };
  const footer = (
    <>
      {summary}
      <Button kind="main" label={saveLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Page {...heading} footer={footer} scrollRef={scrollRef}>
      <Faults value={{ stops, reveal }}>{children}</Faults>
      {form.leaving && (
        <Sheet
          title={t('discard.title')}
          body={t('discard.body')}
          confirm={{ kind: 'danger', label: t('discard.action'), onPress: form.leaving.discard }}
          closeLabel={t('discard.keep')}
          onClose={form.leaving.stay}
        />
      )}
    </Page>
  );
};

interface QuestionProps {
  title: string;
  icon: IconName;
  help?: string;
  error?: string;
  children: ReactNode;
}

/** One card a question, with its error below the field. */
export const Question: FC<QuestionProps> = ({ title, icon, help, error, children }) => {
  const { stops, reveal } = useContext(Faults);
  const top = useRef(0);
  const onStop = useEffectEvent(() => error !== undefined && reveal(top.current));
  useEffect(() => {
    if (stops > 0) onStop();
  }, [stops]);
  return (
    <Card title={title} icon={icon} onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}>
      {help !== undefined && <Txt tone="muted">{help}</Txt>}
      {children}
      {error !== undefined && <ErrorLine text={error} />}
    </Card>
  );
};
