import { getUnlockFailure, type ErrorCode } from '@lintel/api-client';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { type GuestArrival, requestAdmission } from '../../queries/guestArrivals';
import { queryClient } from '../../queries/queryClient';
import { reportFailure, reportSuccess } from '../../services/feedback';
import { mapUnlockError } from '../../services/unlockError';

interface Admission {
  admitGuest: () => void;
  isPending: boolean;
}

/** Sends one unlock for each tap, never retried or queued. */
export function useAdmitGuest(arrival: GuestArrival, onAdmitted: () => void): Admission {
  const { t } = useTranslation('passes');
  const { getKey, resetKeys } = useIdempotencyKey();

  function reportResult(failure: ErrorCode | null): void {
    if (failure) return reportFailure(failure);
    reportSuccess(
      t('arrival.opened', { entrance: arrival.entranceName, label: arrival.passLabel }),
    );
    onAdmitted();
  }

  // These callbacks also run when the server's event has already removed the prompt.
  const { mutate, isPending } = useMutation({
    mutationFn: (idempotencyKey: string) => requestAdmission(arrival.id, idempotencyKey),
    onSuccess: (event) => reportResult(getUnlockFailure(event)),
    onError: (error) => reportFailure(mapUnlockError(error)),
    onSettled: () => {
      resetKeys();
      void queryClient.invalidateQueries({ queryKey: ['history'] });
    },
  });

  return { admitGuest: () => mutate(getKey(arrival.id)), isPending };
}
