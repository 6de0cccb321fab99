import type { FC } from 'react';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { Row } from '@/components/base/Row';
import { Txt } from '@/components/base/Txt';
import { SpotField } from '@/components/fields/SpotField';
import { useActions, usePlanner } from '@/hooks/planner';
import { useRefusal } from '@/hooks/useRefusal';
import { t } from '@/locales';
import type { ScreenProps } from '@/navigation/routes';

export const UsualStartScreen: FC<ScreenProps<'UsualStart'>> = ({ navigation }) => {
  const { setUsualStart } = useActions();
  const accepted = useRefusal();
  const usual = usePlanner((state) => state.settings.usualStart);
  return (
    <Page title={t('settings.usualStart')}>
      <Card>
        <Txt tone="muted">{t('settings.usualStartHelp')}</Txt>
        {usual && <Row icon="home" label={usual.name} detail={usual.address} />}
        <SpotField
          label={t('tripForm.fromField')}
          spot={null}
          onChange={(spot) => spot && accepted(setUsualStart(spot)) && navigation.goBack()}
        />
      </Card>
    </Page>
  );
};
