import type { VerifyInput } from '@fullspin/contract/auth';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useVerifyCredentialMutation } from '../../redux/api/auth';
import { startSession } from '../../redux/sessionThunks';

export const useSignIn = (): ((input: VerifyInput) => Promise<void>) => {
  const dispatch = useAppDispatch();
  const [verifyCredential] = useVerifyCredentialMutation();
  return async input =>
    dispatch(startSession(await verifyCredential(input).unwrap()));
};
