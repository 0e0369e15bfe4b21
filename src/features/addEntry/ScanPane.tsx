import Image from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';

import { selectScannedEntry } from '../../core/scannedEntry';
import { getInputMessage, type RejectedInput } from '../../stores/inputMessages';
import { useAppStore, useStoreContext } from '../../stores/storeContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { CameraPanel } from './CameraPanel';

export function ScanPane(): ReactNode {
  const { deviceInfo, haptics, qrScanner } = useStoreContext().services;
  const openPrefilledDraft = useAppStore('draft', (state) => state.openPrefilledDraft);
  const [rejection, setRejection] = useState<RejectedInput | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  function showRejection(rejectedInput: RejectedInput): void {
    // The camera reports the same code for every frame.
    if (rejectedInput.code === rejection?.code) return;
    haptics.playFeedback('error');
    setRejection(rejectedInput);
  }

  function handleScan(texts: string[]): void {
    const entry = selectScannedEntry(texts);
    if (!entry.ok) {
      showRejection(entry.error);
      return;
    }
    haptics.playFeedback('success');
    openPrefilledDraft(entry.value);
  }

  async function scanImage(): Promise<void> {
    setIsPicking(true);
    const result = await qrScanner.scanImage().catch(() => ({ status: 'unreadable' }) as const);
    setIsPicking(false);
    if (result.status === 'scanned') handleScan(result.texts);
    else if (result.status === 'unreadable') showRejection({ code: 'unreadableImage' });
  }

  return (
    <>
      {rejection && <Notice tone="danger" {...getInputMessage(rejection)} />}
      <CameraPanel isPaused={isPicking} onScan={handleScan} />
      <Button
        label={deviceInfo.isMac ? 'Choose an image file' : 'Choose from Photos'}
        variant="secondary"
        icon={Image}
        isBusy={isPicking}
        onPress={scanImage}
      />
    </>
  );
}
