import type { ScreenStates } from '../screen-state';

const OFFER = { route: '/premium', hasEnd: true };
const PURCHASE = { route: '/premium', steps: [/^Subscribe/] };
const RESTORE = { route: '/premium', steps: ['Restore purchases'] };

export const PREMIUM_STATES = {
  products: { ...OFFER, text: 'Renews at $19.99' },
  monthly: { route: '/premium', steps: [/^Monthly/], text: 'Renews at $2.99' },
  loading: { ...OFFER, scenario: 'store-slow', text: 'Fetching prices' },
  'store-unavailable': { ...OFFER, scenario: 'store-offline', text: 'Store unavailable' },
  purchasing: { ...PURCHASE, scenario: 'purchase-slow', text: 'Waiting for the store' },
  pending: { ...PURCHASE, scenario: 'purchase-pending', text: 'Waiting for approval' },
  cancelled: { ...PURCHASE, scenario: 'purchase-cancelled', text: 'Purchase cancelled' },
  refused: { ...PURCHASE, scenario: 'purchase-refused', text: 'didn’t accept the payment' },
  'not-saved': { ...PURCHASE, scenario: 'save-error', text: 'couldn’t save that' },
  unconfirmed: { ...PURCHASE, scenario: 'purchase-unconfirmed', text: 'hasn’t confirmed that yet' },
  purchased: { ...PURCHASE, text: 'Come on in', hasEnd: true },
  subscribed: { ...OFFER, scenario: 'premium', text: 'The kitchen is yours' },
  'nothing-to-restore': { ...RESTORE, text: 'no subscription to restore' },
  'restore-unavailable': { ...RESTORE, scenario: 'store-offline', text: 'Store unavailable' },
  'pick-limit': {
    scenario: 'pick-limit',
    steps: ['Lift the cloche'],
    text: 'The chef is resting',
    hasEnd: true,
  },
} satisfies ScreenStates;
