import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type Credentials, requestSignInCode, signIn, signOut } from '../services/auth';
import { reportFailure } from '../services/feedback';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: requestSignInCode });
}

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  // gcTime 0 drops the password from memory together with the screen.
  return useMutation({ mutationFn: signIn, gcTime: 0 });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation<void, Error>({
    mutationFn: signOut,
    onError: reportFailure,
  });
}
