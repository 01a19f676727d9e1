export type PurchaseResult = 'ok' | 'cancelled' | 'failed';

/** The app stores' billing for the one product, the Pro unlock. */
export type Billing = {
  /** Called at start, so it must answer from the store's local state, without a request. */
  getUnlockState(): Promise<boolean>;
  purchaseUnlock(): Promise<PurchaseResult>;
  restore(): Promise<boolean>;
};
