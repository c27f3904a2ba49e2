import { useState } from 'react';

import { shareAccountExport } from '../redux/accountExport';
import { useAppDispatch } from './useAppStore';
import { useErrorToast } from './useErrorToast';

interface DataExport {
  /** Never rejects: a failure is shown in a toast. */
  exportData(): Promise<void>;
  isExporting: boolean;
}

export const useExportData = (): DataExport => {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [isExporting, setIsExporting] = useState(false);

  const exportData = async (): Promise<void> => {
    if (isExporting) {
      return;
    }
    setIsExporting(true);
    try {
      await dispatch(shareAccountExport());
    } catch (error) {
      showError(error);
    } finally {
      setIsExporting(false);
    }
  };

  return { exportData, isExporting };
};
