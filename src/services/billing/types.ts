import type { Entitlement } from '@/rules/model';

export interface Plan {
  productId: string;
  period: 'monthly' | 'yearly';
  /** As the store formats it, or null where no money is taken. */
  price: string | null;
}

/** `buy` and `restore` reject when the user cancels or the store fails. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  buy(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}
