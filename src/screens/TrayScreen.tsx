import { useNavigation } from '@react-navigation/native';
import { memo, useState, type FC } from 'react';
import { FlatList } from 'react-native';
import { ErrorLine } from '@/components/base/Badge';
import { Blank } from '@/components/base/Blank';
import { Button } from '@/components/base/Button';
import { StripedCard } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Ground, TabTitle, useContentStyle } from '@/components/base/Page';
import { Sheet } from '@/components/base/Sheet';
import { Inline, Stack } from '@/components/base/Stack';
import { Txt } from '@/components/base/Txt';
import { WhenField } from '@/components/fields/WhenField';
import { useActions, useFormats, useIsPro, useNow, usePlanner } from '@/hooks/planner';
import { faultWords } from '@/hooks/useForm';
import { useRefusal } from '@/hooks/useRefusal';
import { t } from '@/locales';
import { repeatWords } from '@/locales/tasks';
import { dueFault } from '@/rules/forms';
import type { TrayItem } from '@/rules/model';
import { dayOf, fullHourAfter } from '@/rules/time';
import { isSeriesRunning } from '@/rules/tray';
import { size, space } from '@/theme';

const PlantSheet: FC<{ item: TrayItem; onClose(): void }> = ({ item: { taskTemplateId, title }, onClose }) => {
  const actions = useActions();
  const accepted = useRefusal();
  const now = useNow();
  const running = usePlanner(({ tasks }) => isSeriesRunning(tasks, taskTemplateId));
  const [dueAt, setDueAt] = useState(() => fullHourAfter(now, 0.5));
  const fault = dueFault(dueAt, now);
  const plant = (): void => {
    if (fault) return;
    onClose();
    if (accepted(actions.plantTask(taskTemplateId, dueAt))) actions.announce({ body: t('taskForm.saved') });
  };
  const remove = (): void => {
    onClose();
    actions.removeFromTray(taskTemplateId);
  };
  return (
    <Sheet title={title} body={running ? t('tray.single') : undefined} onClose={onClose}>
      <WhenField at={dueAt} onChange={setDueAt} />
      {fault && <ErrorLine text={faultWords(fault)} />}
      <Button kind="main" icon="leaf-outline" label={t('tray.plant')} onPress={plant} />
      <Button kind="danger" label={t('tray.remove')} onPress={remove} />
    </Sheet>
  );
};

const Entry = memo<{ item: TrayItem; onPlant(item: TrayItem): void }>(function Entry({ item, onPlant }) {
  const navigation = useNavigation();
  const pro = useIsPro();
  const day = useFormats().day(dayOf(item.lastPlantedAt), useNow());
  return (
    <StripedCard
      tone="text"
      accessibilityHint={t('tray.plantHint')}
      onPress={() => (pro ? onPlant(item) : navigation.navigate('Upgrade'))}
    >
      <Inline>
        <Stack fill gap="xs">
          <Txt variant="title">{item.title}</Txt>
          <Txt tone="muted">{t('tray.last', { repeat: repeatWords(item), day })}</Txt>
        </Stack>
        <Icon name={pro ? 'add-circle-outline' : 'lock-closed'} size={size.largeIcon} />
      </Inline>
    </StripedCard>
  );
});

export const TrayScreen: FC = () => {
  const navigation = useNavigation();
  const pro = useIsPro();
  const tray = usePlanner((state) => state.tray);
  const [planting, setPlanting] = useState<TrayItem | null>(null);
  const upgrade = (): void => navigation.navigate('Upgrade');
  return (
    <Ground>
      <FlatList
        data={tray}
        keyExtractor={({ taskTemplateId }) => taskTemplateId}
        contentContainerStyle={[useContentStyle(true), { gap: space.md }]}
        ListHeaderComponent={<TabTitle title={t('tray.title')} subtitle={t('tray.subtitle')} />}
        ListEmptyComponent={
          <Blank
            icon="file-tray-outline"
            title={t(pro ? 'tray.empty' : 'tray.locked')}
            body={t('tray.emptyBody')}
            action={{
              icon: 'add',
              label: t('taskForm.new'),
              locked: !pro,
              onPress: pro ? () => navigation.navigate('TaskForm', {}) : upgrade,
            }}
          />
        }
        renderItem={({ item }) => <Entry item={item} onPlant={setPlanting} />}
        windowSize={3}
      />
      {planting && <PlantSheet item={planting} onClose={() => setPlanting(null)} />}
    </Ground>
  );
};
