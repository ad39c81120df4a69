import type { EventView } from '@/domain/eventView';
import type { CameraAccess } from '@/hooks/useCameraAccess';
import type { ScannerModeState } from '@/hooks/useScannerMode';
import type { ScanSession } from '@/hooks/useScanSession';

export interface ScannerLayoutProps {
  view: EventView;
  camera: CameraAccess;
  session: ScanSession;
  modeState: ScannerModeState;
}
