import {useStore} from 'zustand';
import type {ActiveScan} from '../../services/privacy/review/scanRunner';
import {useServices} from '../generic';

/** Returns the project's running scan that satisfies `isMatch`. */
export function useActiveScan(
  projectId: string,
  isMatch: (scan: ActiveScan) => boolean,
): ActiveScan | undefined {
  return useStore(useServices().privacy.activeScans, scans =>
    scans.find(scan => scan.projectId === projectId && isMatch(scan)),
  );
}
