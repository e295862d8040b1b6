import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Logo} from '../../components/illustrations/Logo';
import {SheetVisibilityProvider} from '../../components/SheetVisibility';
import {IsAppCoveredContext} from '../../context/AppCoverContext';
import {useStoredValue} from '../../context/MemberSessionContext';
import {useTheme} from '../../context/ThemeContext';
import {useLifecycleState} from '../../context/useLifecycle';
import {LockScreen} from './LockScreen';
import {useAppLock} from './useAppLock';

/**
 * Covers `children` while the app is locked or in the app switcher. They stay
 * mounted, which preserves navigation state and typed text.
 */
export function AppLockGuard({children}: PropsWithChildren) {
  const {tw} = useTheme();
  const {isAppLockEnabled} = useStoredValue('preferences');
  const isActive = useLifecycleState() === 'active';
  const {status, unlockApp} = useAppLock();
  const isLocked = status !== 'unlocked';
  const isCovered = isLocked || (isAppLockEnabled && !isActive);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={tw`flex-1`}>
        <IsAppCoveredContext value={isCovered}>{children}</IsAppCoveredContext>
      </View>
      {isLocked && (
        <View style={tw`absolute inset-0`}>
          {/* With the app's provider, a covered sheet would hide this screen. */}
          <SheetVisibilityProvider>
            <LockScreen hasFailed={status === 'failed'} onUnlock={unlockApp} />
          </SheetVisibilityProvider>
        </View>
      )}
      {isCovered && !isLocked && (
        <View style={tw`absolute inset-0 items-center justify-center bg-card`}>
          <Logo />
        </View>
      )}
    </>
  );
}
