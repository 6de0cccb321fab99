import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '@/rules/model';

export interface Permission {
  status: PermissionStatus;
  /** Whether the system would still show its prompt. If not, only its settings can grant it. */
  canAsk: boolean;
}

export interface Permitted {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

type Ask = () => Promise<PermissionResponse>;

const permissionOf = ({ status, canAskAgain }: PermissionResponse): Permission => ({ status, canAsk: canAskAgain });

export const permitted = (read: Ask, request: Ask): Permitted => ({
  permission: async () => permissionOf(await read()),
  requestPermission: async () => permissionOf(await request()),
});

const granted = async (): Promise<Permission> => ({ status: 'granted', canAsk: false });

export const ALWAYS_PERMITTED: Permitted = { permission: granted, requestPermission: granted };
