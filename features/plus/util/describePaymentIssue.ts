import type { BillingStatus } from '~/services/billing';

export function describePaymentIssue(
  { plus, paymentIssue }: BillingStatus,
  storeName: string,
): string | null {
  if (paymentIssue === null) return null;
  if (paymentIssue === 'pending') {
    return 'Your purchase is waiting for approval or payment. Plus starts as soon as it clears.';
  }
  return plus
    ? `Your last payment didn’t go through. Update it in ${storeName} to keep Plus.`
    : `Plus is on hold. Check your subscription and payment in ${storeName}.`;
}
