export type BillingFailure = 'unreachable' | 'cancelled' | 'failed';

export class BillingError extends Error {
  readonly reason: BillingFailure;

  constructor(reason: BillingFailure) {
    super(`The billing request did not complete: reason=${reason}`);
    this.name = 'BillingError';
    this.reason = reason;
  }
}
