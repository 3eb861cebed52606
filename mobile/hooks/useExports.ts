import { loadDraft } from '@cemetery/core/export/jsonLoad';
import type { ExportKind } from '@cemetery/core/export/writeExport';
import { isDeleted } from '@cemetery/core/records/recordSet';
import { countOf, listInWords } from '@cemetery/core/text/phrases';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { confirm, messageOf, tell } from '@/lib/dialogs';
import { goHome } from '@/lib/navigation';
import { repaint } from '@/lib/repaint';
import { showToast } from '@/lib/toasts';
import { DocumentRepository } from '@/repositories/documentRepository';
import { useCemetery } from './useLedger';
import { useSave } from './useSave';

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
    mutationFn: (kind: ExportKind) => {
      stopped.current = false;
      setFraction(0);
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

export function useLoadRecords(): UseMutationResult<void, Error, void> {
  const { replica } = useCemetery();
  const save = useSave();
  return useMutation({
    mutationFn: async () => {
      const file = await DocumentRepository.pickRecordsFile();
      if (!file) return;
      const { cemetery, sections, burials, deeds } = file;
      const counts = Object.entries({ section: sections, burial: burials, deed: deeds }).map(
        ([noun, records]) => countOf(records.filter((record) => !isDeleted(record)).length, noun),
      );
      const message = `The file holds ${listInWords(counts)}. This cemetery takes its name.`;
      if (!(await confirm({ title: `Load ${cemetery.name}?`, message, action: 'Load' }))) return;
      await repaint();
      if (!(await save(loadDraft(replica.ledger, file)))) return;
      showToast({ message: `Loaded ${cemetery.name}` });
      goHome();
    },
    onError: (error) => void tell('Nothing was loaded', messageOf(error)),
  });
}
