import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { FC, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, size, space, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Ground, useContentStyle } from './Page';
import { Inline, Stack } from './Stack';
import { Txt } from './Txt';

interface WelcomeProps {
  title: string;
  tagline: string;
  children: ReactNode;
}

/** The full-gradient page of Onboarding and Upgrade. */
export const Welcome: FC<WelcomeProps> = ({ title, tagline, children }) => (
  <Ground welcome>
    {useIsFocused() && <StatusBar style="light" />}
    <ScrollView contentContainerStyle={[useContentStyle(false), styles.content]}>
      <Stack style={styles.heading}>
        <Txt variant="display" tone="onWelcome" role="heading" centred>
          {title}
        </Txt>
        <Txt variant="title" tone="onWelcome" centred>
          {tagline}
        </Txt>
      </Stack>
      {children}
    </ScrollView>
  </Ground>
);

export const GlassCard: FC<{ icon: IconName; title?: string; body?: string }> = ({ icon, title, body }) => {
  const { welcomeGlass } = usePalette();
  return (
    <Inline gap="lg" style={[styles.glass, { backgroundColor: welcomeGlass, borderColor: welcomeGlass }]}>
      <Icon name={icon} tone="onWelcome" size={size.largeIcon} />
      <Stack fill gap="xs">
        {title !== undefined && (
          <Txt variant="label" tone="onWelcome">
            {title}
          </Txt>
        )}
        {body !== undefined && <Txt tone="onWelcome">{body}</Txt>}
      </Stack>
    </Inline>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  heading: { marginBottom: space.lg },
  glass: { borderRadius: radius.card, borderWidth: 1, padding: space.lg },
});
