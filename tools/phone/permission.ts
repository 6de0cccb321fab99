import type { PermissionResponse, PermissionStatus as ExpoStatus } from 'expo';
import type { PermissionStatus } from '@/rules/model';

export type Platform = 'ios' | 'android';

export class FakePermission {
  canAskAgain = true;
  /** What the user will answer to the prompt. */
  answer: 'granted' | 'denied' = 'granted';
  prompts = 0;

  constructor(public status: PermissionStatus = 'undetermined') {}

  get granted(): boolean {
    return this.status === 'granted';
  }

  /** As the user does in the system's settings. */
  set(granted: boolean): void {
    this.status = granted ? 'granted' : 'denied';
    this.canAskAgain = granted;
  }

  read = (): PermissionResponse => ({
    status: this.status as ExpoStatus,
    granted: this.granted,
    canAskAgain: this.canAskAgain,
    expires: 'never',
  });

  request = (): PermissionResponse => {
    if (!this.granted && this.canAskAgain) {
      this.prompts += 1;
      this.set(this.answer === 'granted');
    }
    return this.read();
  };
}
