import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { FC, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/locales';
import { DIAGONAL, size, space, usePalette } from '@/theme';
import { RoundButton } from './Button';
import { Inline, Stack } from './Stack';
import { Txt } from './Txt';

/** The page's ground. Content starts below the status bar. */
export const Ground: FC<{ children: ReactNode; welcome?: boolean }> = ({ children, welcome }) => {
  const palette = usePalette();
  const colors = welcome ? palette.welcome : palette.wash;
  return (
    <LinearGradient
      colors={colors}
      {...DIAGONAL}
      style={[styles.fill, { backgroundColor: colors[0], paddingTop: useSafeAreaInsets().top }]}
    >
      {children}
    </LinearGradient>
  );
};

/** Padding for scrolling content, clear of the home bar and, on a tab, of the floating bar. */
export const useContentStyle = (underBar: boolean): ViewStyle => ({
  ...COLUMN,
  paddingTop: space.md,
  paddingBottom: useSafeAreaInsets().bottom + space.xl + (underBar ? size.bar + space.gutter : 0),
});

export const TabTitle: FC<{ title: string; subtitle?: string }> = ({ title, subtitle }) => (
  <Stack gap="xs" style={styles.tabTitle}>
    <Txt variant="display" role="heading">
      {title}
    </Txt>
    {subtitle !== undefined && (
      <Txt variant="strong" tone="primary">
        {subtitle}
      </Txt>
    )}
  </Stack>
);

export const TabPage: FC<{ title: string; subtitle?: string; children: ReactNode }> = ({ children, ...heading }) => (
  <Ground>
    <ScrollView contentContainerStyle={[useContentStyle(true), styles.cards]}>
      <TabTitle {...heading} />
      {children}
    </ScrollView>
  </Ground>
);

export interface PageProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollViewInstance>;
}

/** A screen on the stack, with a way back. */
export const Page: FC<PageProps> = ({ title, subtitle, children, footer, scrollRef }) => {
  const navigation = useNavigation();
  const { card, border } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Ground>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Inline gap="md" style={[COLUMN, styles.header]}>
          <RoundButton label={t('action.back')} icon="arrow-back" onPress={navigation.goBack} />
          <Txt variant="headline" role="heading">
            {title}
          </Txt>
        </Inline>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[useContentStyle(false), styles.cards]}
        >
          {subtitle !== undefined && (
            <Txt variant="strong" tone="primary">
              {subtitle}
            </Txt>
          )}
          {children}
        </ScrollView>
        {footer && (
          <View
            style={[styles.footer, { backgroundColor: card, borderColor: border, paddingBottom: bottom + space.md }]}
          >
            <Stack style={COLUMN}>{footer}</Stack>
          </View>
        )}
      </KeyboardAvoidingView>
    </Ground>
  );
};

const COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: size.content,
  alignSelf: 'center',
  paddingHorizontal: space.gutter,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cards: { gap: space.lg },
  header: { paddingTop: space.md, paddingBottom: space.xs },
  tabTitle: { paddingTop: space.sm },
  footer: { borderTopWidth: 1, paddingTop: space.md },
});
