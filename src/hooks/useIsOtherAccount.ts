import { selectAccountEmail } from '../sync/syncSelectors';
import { useAppSelector } from './useStore';

/** True when a forced sign-out left the data of an account other than `email` on the device. */
export function useIsOtherAccount(email: string): boolean {
  const previousEmail = useAppSelector(selectAccountEmail);
  return (
    previousEmail !== null &&
    previousEmail.toLowerCase() !== email.trim().toLowerCase()
  );
}
