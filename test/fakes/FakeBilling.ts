import type { Billing, PurchaseResult } from '@/billing/Billing';

/** A store that gives each result on demand. With 'error', every call rejects. */
export class FakeBilling implements Billing {
  /** The store account owns Pro, so `restore` succeeds. */
  isOwned = false;
  /** This device knows of the purchase, so `getUnlockState` reports it. */
  hasReceipt = false;

  constructor(public result: PurchaseResult | 'error' = 'ok') {}

  async getUnlockState(): Promise<boolean> {
    await this.callStore();
    return this.hasReceipt;
  }

  async purchaseUnlock(): Promise<PurchaseResult> {
    const result = await this.callStore();
    if (result === 'ok') {
      this.isOwned = true;
      this.hasReceipt = true;
    }
    return result;
  }

  async restore(): Promise<boolean> {
    await this.callStore();
    this.hasReceipt = this.isOwned;
    return this.isOwned;
  }

  private async callStore(): Promise<PurchaseResult> {
    if (this.result === 'error') throw new Error('FakeBilling result=error');
    return this.result;
  }
}
