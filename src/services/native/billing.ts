import {Platform} from 'react-native';
import type {Billing} from '../Billing';

async function rejectAsUnavailable(): Promise<never> {
  throw new Error('The store is unavailable: no billing library is linked');
}

/** The release Billing. docs/release.md describes how to connect a store. */
export const billing: Billing = {
  subscriptionManagementUrl:
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions',
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentEntitlement: rejectAsUnavailable,
};
