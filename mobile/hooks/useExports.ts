import type { ExportKind } from '@cemetery/core/export/writeExport';
import { countOf, listInWords } from '@cemetery/core/text/phrases';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { messageOf, tell } from '@/lib/dialogs';
import { repaint } from '@/lib/repaint';
import { showToast } from '@/lib/toasts';
import { DocumentRepository } from '@/repositories/documentRepository';
import { useCemetery } from './useLedger';

const REPAINT_EVERY_MS = 100;

export interface Exporter {
  /** Null unless an export is under way. */
  fraction: number | null;
  start(kind: ExportKind): void;
  stop(): void;
}

export function useExporter(): Exporter {
  const cemetery = useCemetery();
  const [fraction, setFraction] = useState(0);
  const stopped = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: async (kind: ExportKind) => {
      stopped.current = false;
      setFraction(0);
      await repaint();
      let paintedAt = Date.now();
      return DocumentRepository.export(cemetery, kind, async (done, total) => {
        if (stopped.current) throw new Error('Stopped');
        if (Date.now() - paintedAt < REPAINT_EVERY_MS) return;
        setFraction(done / total);
        await repaint();
        paintedAt = Date.now();
      });
    },
    onSuccess: ({ names, missingPhotos }) => {
      showToast({ message: `Made ${listInWords(names)}` });
      if (missingPhotos > 0)
        void tell(
          `${countOf(missingPhotos, 'photo')} could not be found`,
          'The file missing-photos.csv in the ZIP lists them.',
        );
    },
    onError: (error) => void (stopped.current || tell('The export was not made', messageOf(error))),
  });
  return {
    fraction: isPending ? fraction : null,
    start: mutate,
    stop: () => void (stopped.current = true),
  };
}
