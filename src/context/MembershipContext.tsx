import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {getAccessEndsAt, getEntitlement} from '../domain/access';
import type {StoreEntitlement} from '../services/Billing';
import {
  findStoreEntitlement,
  grantsAccess,
} from '../services/sync/storeEntitlement';
import type {User} from '../types/api';
import {useMemberData} from './MemberDataContext';
import {useMemberSession, useStoredValue} from './MemberSessionContext';
import {useServices} from './ServicesContext';
import {TICK_INTERVAL_MS, useNow, useTime} from './TimeContext';
import {useRequiredContext} from './useRequiredContext';

interface Membership {
  /** `checking`: the server's dates have ended, and the store has not answered. */
  status: User['entitlement'] | 'checking';
  accessEndsAt: number;
  /** True when this device's store says that the subscription renews. */
  willRenew: boolean;
}

const MembershipContext = createContext<Membership | null>(null);

interface StoreAnswer {
  entitlement: StoreEntitlement | null;
  wasRequestedAfterExpiry: boolean;
}

/** Asks the store on launch, after each sync and when `isExpired` changes. */
function useStoreAnswer(user: User, isExpired: boolean): StoreAnswer {
  const {billing} = useServices();
  const [answer, setAnswer] = useState<StoreAnswer>({
    entitlement: null,
    wasRequestedAfterExpiry: false,
  });

  useEffect(() => {
    let isCurrent = true;
    findStoreEntitlement(billing).then(entitlement => {
      if (isCurrent) {
        setAnswer({entitlement, wasRequestedAfterExpiry: isExpired});
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [billing, user, isExpired]);

  return answer;
}

/** Refreshes and syncs when `accessEndsAt` falls between two clock ticks. */
function useExpiryTimer(accessEndsAt: number): void {
  const {syncEngine} = useMemberSession();
  const {refreshTime} = useTime();
  const now = useNow();

  useEffect(() => {
    const delayMs = accessEndsAt - now;
    if (delayMs <= 0 || delayMs > TICK_INTERVAL_MS) {
      return undefined;
    }
    const timer = setTimeout(() => {
      refreshTime();
      syncEngine.requestSync();
    }, delayMs);
    return () => clearTimeout(timer);
  }, [accessEndsAt, now, refreshTime, syncEngine]);
}

/** Combines the server's access dates with a renewal that only the store knows. */
function useCombinedMembership(): Membership {
  const {user, accessTime} = useMemberData();
  const rejectedReceipt = useStoredValue('rejectedReceipt');
  const serverStatus = getEntitlement(user, accessTime);
  const isExpired = serverStatus === 'expired';
  const {entitlement, wasRequestedAfterExpiry} = useStoreAnswer(
    user,
    isExpired,
  );
  const paidPeriod = grantsAccess(entitlement, rejectedReceipt, accessTime)
    ? entitlement
    : null;

  const willRenew = paidPeriod?.willRenew ?? false;
  if (isExpired && paidPeriod) {
    const accessEndsAt = Date.parse(paidPeriod.expiresAt);
    return {status: 'active', accessEndsAt, willRenew};
  }
  const isChecking = isExpired && !wasRequestedAfterExpiry;
  return {
    status: isChecking ? 'checking' : serverStatus,
    accessEndsAt: getAccessEndsAt(user),
    willRenew,
  };
}

export function MembershipProvider({children}: PropsWithChildren) {
  const {status, accessEndsAt, willRenew} = useCombinedMembership();
  const membership = useMemo(
    () => ({status, accessEndsAt, willRenew}),
    [status, accessEndsAt, willRenew],
  );
  useExpiryTimer(accessEndsAt);

  return <MembershipContext value={membership}>{children}</MembershipContext>;
}

export function useMembership(): Membership {
  return useRequiredContext(MembershipContext, 'MembershipProvider');
}
