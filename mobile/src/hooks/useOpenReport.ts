import type { RootStackParamList } from '../types/navigation';
import { useAppNavigation } from './useAppNavigation';
import { useRequireMember } from './useRequireMember';

export type ReportTarget = RootStackParamList['Report'];

/** Returns a function that opens the Report screen. A guest is asked to sign in first. */
export const useOpenReport = (): ((target: ReportTarget) => void) => {
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  return target => requireMember(() => navigation.navigate('Report', target));
};
