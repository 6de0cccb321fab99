import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { Sheet } from '@/components/base/Sheet';
import { Tap } from '@/components/base/Tap';
import { Txt } from '@/components/base/Txt';
import { useActions, useIsPro } from '@/hooks/planner';
import { t } from '@/locales';
import { DIAGONAL, radius, size, space, usePalette } from '@/theme';
import type { TabRoutes } from './routes';

const ICONS = { Today: 'today', Tray: 'file-tray', Places: 'location', Settings: 'settings' } as const;

const AddButton: FC = () => {
  const navigation = useNavigation();
  const { button } = usePalette();
  const pro = useIsPro();
  const [choosing, setChoosing] = useState(false);
  const go = (screen: 'TripForm' | 'TaskForm' | 'Upgrade'): void => {
    setChoosing(false);
    if (screen === 'Upgrade') navigation.navigate(screen);
    else navigation.navigate(screen, {});
  };
  return (
    <>
      <Tap aria-label={t('tabs.add')} onPress={() => setChoosing(true)}>
        <LinearGradient colors={button} {...DIAGONAL} style={styles.add}>
          <Icon name="add" tone="onAccent" size={30} />
        </LinearGradient>
      </Tap>
      {choosing && (
        <Sheet title={t('tabs.addTitle')} onClose={() => setChoosing(false)}>
          <Button kind="main" icon="navigate-outline" label={t('tripForm.new')} onPress={() => go('TripForm')} />
          <Button
            icon="checkbox-outline"
            label={t('taskForm.new')}
            locked={!pro}
            onPress={() => go(pro ? 'TaskForm' : 'Upgrade')}
          />
        </Sheet>
      )}
    </>
  );
};

export const GlassBar: FC<BottomTabBarProps> = ({ state, navigation, insets }) => {
  const { bar, tint, border, scheme, shadows } = usePalette();
  const { feel } = useActions();
  const tabs = state.routes.map(({ key, name }, index) => {
    const tab = name as keyof TabRoutes;
    const active = index === state.index;
    const tone = active ? 'primary' : 'muted';
    const open = (): void => {
      feel('select');
      navigation.navigate(name);
    };
    return (
      <Tap
        key={key}
        role="tab"
        aria-selected={active}
        aria-label={t(`tabs.${tab}`)}
        onPress={open}
        style={[styles.tab, active && { backgroundColor: tint }]}
      >
        <Icon name={active ? ICONS[tab] : `${ICONS[tab]}-outline`} tone={tone} />
        <Txt variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1}>
          {t(`tabs.${tab}`)}
        </Txt>
      </Tap>
    );
  });
  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, space.md) }]}>
      <View style={[styles.bar, { borderColor: border, boxShadow: shadows.float }]}>
        <BlurView intensity={38} tint={scheme} style={StyleSheet.absoluteFill} />
        <View style={[StyleSheet.absoluteFill, { backgroundColor: bar }]} />
        <View role="tablist" style={styles.side}>
          {tabs.slice(0, 2)}
        </View>
        <AddButton />
        <View role="tablist" style={styles.side}>
          {tabs.slice(2)}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: space.sm, right: space.sm, alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    width: '100%',
    maxWidth: 420,
    height: size.bar,
    paddingHorizontal: 6,
    borderRadius: radius.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  side: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.card - 2,
  },
  add: { width: 56, height: 56, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
