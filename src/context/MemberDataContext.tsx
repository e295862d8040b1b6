import {
  createContext,
  useContext,
  useDeferredValue,
  useMemo,
  type PropsWithChildren,
} from 'react';
import {getAccessTime} from '../domain/access';
import {getRetakeAvailableAt, sortAssessments} from '../domain/assessments';
import {applyPendingMutations} from '../domain/mutations/applyPendingMutations';
import {buildPath, type PathLesson} from '../domain/path';
import type {Snapshot} from '../domain/snapshot';
import {calculateStreaks, type Streaks} from '../domain/streaks';
import type {Assessment, Content} from '../types/api';
import {useStoredValue} from './MemberSessionContext';
import {useNow, useTime} from './TimeContext';
import {useRequiredContext} from './useRequiredContext';

/** The synced records with pending mutations applied, and derived values. */
export interface MemberData extends Snapshot, Streaks {
  content: Content;
  accessTime: number;
  path: PathLesson[];
  latestAssessment: Assessment | undefined;
}

const MemberDataContext = createContext<MemberData | null>(null);
/** Separate, because React calls a context's consumers below a nested provider too. */
const DeferredDataContext = createContext<MemberData | null>(null);

export function MemberDataProvider({
  snapshot,
  content,
  children,
}: PropsWithChildren<{snapshot: Snapshot; content: Content}>) {
  const pendingMutations = useStoredValue('pendingMutations');
  const {today} = useTime();
  const now = useNow();

  const records = useMemo(
    () => applyPendingMutations(snapshot, pendingMutations, content),
    [snapshot, pendingMutations, content],
  );
  const streaks = useMemo(
    () => calculateStreaks(records.checkIns.keys(), today),
    [records.checkIns, today],
  );
  const value = useMemo(() => {
    const accessTime = getAccessTime(now, records.serverTime);
    return {
      ...records,
      ...streaks,
      content,
      accessTime,
      path: buildPath(records, content, accessTime),
      latestAssessment: sortAssessments(records.assessments.values())[0],
    };
  }, [records, streaks, content, now]);

  return <MemberDataContext value={value}>{children}</MemberDataContext>;
}

export function useMemberData(): MemberData {
  const hasDeferredProvider = useContext(DeferredDataContext) !== null;
  return useRequiredContext(
    hasDeferredProvider ? DeferredDataContext : MemberDataContext,
    'MemberDataProvider',
  );
}

/**
 * While `isDeferred`, `children` receive changed data in a later, interruptible
 * render, so that a hidden screen does not delay the visible one.
 */
export function DeferredMemberDataProvider({
  isDeferred,
  children,
}: PropsWithChildren<{isDeferred: boolean}>) {
  const data = useMemberData();
  const deferredData = useDeferredValue(data);
  return (
    <DeferredDataContext value={isDeferred ? deferredData : data}>
      {children}
    </DeferredDataContext>
  );
}

interface Retake {
  availableAt: number;
  isDue: boolean;
}

/** Returns null before the first assessment. */
export function useRetake(): Retake | null {
  const {latestAssessment, accessTime} = useMemberData();
  if (!latestAssessment) {
    return null;
  }
  const availableAt = getRetakeAvailableAt(latestAssessment);
  return {availableAt, isDue: accessTime >= availableAt};
}
