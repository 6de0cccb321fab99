import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '@/locales';
import { space } from '@/theme';
import { Blank } from './Blank';
import { Ground } from './Page';

/** Catches a screen that throws. The way back mounts its children afresh, which starts navigation again at Today. */
export class Guard extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    const action = { label: t('crash.action'), onPress: () => this.setState({ failed: false }) };
    return (
      <Ground>
        <ScrollView contentContainerStyle={styles.content}>
          <Blank icon="alert-circle-outline" title={t('crash.title')} body={t('crash.body')} action={action} />
        </ScrollView>
      </Ground>
    );
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', padding: space.gutter } });
