import type { RecordsFile } from '@cemetery/core/export/jsonFormat';
import { loadDraft } from '@cemetery/core/export/jsonLoad';
import { isDeleted } from '@cemetery/core/records/recordSet';
import { countOf, listInWords } from '@cemetery/core/text/phrases';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { confirm, messageOf, tell } from '@/lib/dialogs';
import { goHome } from '@/lib/navigation';
import { repaint } from '@/lib/repaint';
import { showToast } from '@/lib/toasts';
import { DocumentRepository } from '@/repositories/documentRepository';
import { useCemetery } from './useLedger';
import { useSave } from './useSave';

function confirmLoading({ cemetery, sections, burials, deeds }: RecordsFile): Promise<boolean> {
  const counts = Object.entries({ section: sections, burial: burials, deed: deeds }).map(
    ([noun, records]) => countOf(records.filter((record) => !isDeleted(record)).length, noun),
  );
  const message = `The file holds ${listInWords(counts)}. This cemetery takes its name.`;
  return confirm({ title: `Load ${cemetery.name}?`, message, action: 'Load' });
}

/** `fraction` is null unless a file is being read or stored. */
export function useLoadRecords(): { fraction: number | null; start(): void } {
  const { replica } = useCemetery();
  const save = useSave();
  const [fraction, setFraction] = useState<number | null>(null);
  const { mutate } = useMutation({
    mutationFn: async () => {
      const read = await DocumentRepository.pickRecordsFile();
      if (!read) return;
      setFraction(0);
      await repaint();
      const file = await read();
      if (!(await confirmLoading(file))) return;
      await repaint();
      if (!(await save(loadDraft(replica.ledger, file), { onProgress: setFraction }))) return;
      showToast({ message: `Loaded ${file.cemetery.name}` });
      goHome();
    },
    onError: (error) => void tell('Nothing was loaded', messageOf(error)),
    onSettled: () => setFraction(null),
  });
  return { fraction, start: mutate };
}
