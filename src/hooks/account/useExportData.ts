import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getDevice } from '@/device/device';
import { downloadAccountData } from '@/services/data-export-service';
import { getToday } from '@/utils/dates';
import { showErrorToast } from '@/utils/toast';

export function useExportData(): UseMutationResult<string, Error, void> {
  return useMutation({
    mutationFn: () => downloadAccountData(`kaingam-${getToday()}.zip`),
    // Not awaited: the mutation would stay pending for as long as the share sheet is open.
    onSuccess: (fileUri) => void getDevice().downloads.shareArchive(fileUri).catch(showErrorToast),
  });
}
