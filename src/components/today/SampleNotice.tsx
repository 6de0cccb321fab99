import { useState, type FC } from 'react';
import { useActions } from '@/hooks/planner';
import { t } from '@/locales';
import { Notice } from '../base/Notice';

export const SampleNotice: FC = () => {
  const { setSampleJam, announce } = useActions();
  const [jammed, setJammed] = useState(false);
  const toggle = async (): Promise<void> => {
    if (!(await setSampleJam(!jammed))) return announce({ body: t('today.jamFailed') });
    setJammed(!jammed);
    announce({ body: t(jammed ? 'today.jamCleared' : 'today.jamStarted') });
  };
  return (
    <Notice
      tone="primary"
      text={t('today.sample')}
      action={{ label: t(jammed ? 'today.clearJam' : 'today.startJam'), onPress: () => void toggle() }}
    />
  );
};
