import { getExportFileName, type DayRange, type ExportName, type Report } from '@adey/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../api/apiError';
import { fetchExport, fetchReport } from '../api/reports';
import { saveCsvFile } from '../device/csvSaver';
import { onSessionEnd } from '../store/sessionStore';

export function useReport(range: DayRange): UseQueryResult<Report> {
  return useQuery({ queryKey: ['report', range], queryFn: () => fetchReport(range) });
}

export function useCsvExport(range: DayRange): UseMutationResult<void, ApiError, ExportName> {
  return useMutation({
    mutationFn: async (name) => {
      const text = await fetchExport(name, range);
      const deleteCopy = await saveCsvFile(getExportFileName(name, range), text);
      // The receiving app may still be reading the file, so it cannot be deleted yet.
      onSessionEnd(deleteCopy);
    },
  });
}
