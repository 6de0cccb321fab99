import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useActions, useNow, usePlanner } from '@/hooks/planner';
import { t } from '@/locales';
import { bannersOf, type TodayBanner } from '@/rules/timeline';
import { radius, space, usePalette } from '@/theme';
import { Icon } from '../base/Icon';
import { Inline } from '../base/Stack';
import { Tap } from '../base/Tap';
import { Txt } from '../base/Txt';

export const AllDayBanners: FC = () => {
  const { tint } = usePalette();
  const actions = useActions();
  const banners = usePlanner((state) => state.banners);
  const hiddenBanners = usePlanner((state) => state.hiddenBanners);
  const hide = (banner: TodayBanner): void => {
    actions.feel('press');
    actions.hideBanner(banner);
    actions.announce({ body: t('toast.bannerHidden'), undo: () => actions.unhideBanner(banner.calendarEventId) });
  };
  return bannersOf({ banners, hiddenBanners }, useNow()).map((banner) => (
    <Tap
      key={banner.calendarEventId}
      accessibilityHint={t('today.bannerHint')}
      accessibilityActions={[{ name: 'hide', label: t('today.hideBanner') }]}
      onAccessibilityAction={() => hide(banner)}
      onLongPress={() => hide(banner)}
      onPress={() => actions.announce({ body: t('today.bannerHint') })}
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Icon name="calendar-outline" />
      <Inline fill wrap spread gap="xs">
        <Txt variant="strong" numberOfLines={2}>
          {banner.title}
        </Txt>
        <Txt variant="tag" tone="primary">
          {t('today.banner', { ...banner })}
        </Txt>
      </Inline>
    </Tap>
  ));
};

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radius.field, padding: space.md },
});
