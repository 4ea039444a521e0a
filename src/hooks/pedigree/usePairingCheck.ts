import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { checkPairing } from '@/services/pedigrees-service';
import type { PairingCheck } from '@/types/api';
import { queryKeys } from '../query/query-keys';

export function usePairingCheck(sireId: string, damId: string): UseQueryResult<PairingCheck> {
  return useQuery({
    queryKey: [...queryKeys.pedigrees, 'pairingCheck', sireId, damId],
    queryFn: () => checkPairing({ sireId, damId }),
  });
}
