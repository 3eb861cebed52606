import type { PrintedDocument, Printing } from '@cemetery/core/reports/layout/document';
import type { Paper } from '@cemetery/core/reports/layout/style';
import { countOf } from '@cemetery/core/text/phrases';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { repaint } from '@/lib/repaint';
import { DocumentRepository } from '@/repositories/documentRepository';

const LETTER_COUNTRIES = /-(US|CA|MX|PH)\b/;

export interface Printer {
  paper: Paper;
  setPaper(paper: Paper): void;
  /** What it is doing, while it works. */
  progress: { label: string; fraction: number } | null;
  error: Error | null;
  print(compose: (printing: Printing) => PrintedDocument): void;
}

export function usePrinter(): Printer {
  const [paper, setPaper] = useState<Paper>(() =>
    LETTER_COUNTRIES.test(Intl.DateTimeFormat().resolvedOptions().locale) ? 'letter' : 'a4',
  );
  const [progress, setProgress] = useState<Printer['progress']>(null);
  const step = (label: string, fraction: number): Promise<void> => {
    setProgress({ label, fraction });
    return repaint();
  };
  const { mutate, error } = useMutation({
    mutationFn: async (compose: (printing: Printing) => PrintedDocument) => {
      await step('Setting out the pages', 0.1);
      const printed = compose({ paper, now: new Date() });
      await step(`Making a PDF of ${countOf(printed.sheets.length, 'page')}`, 0.5);
      await DocumentRepository.print(printed);
    },
    onSettled: () => setProgress(null),
  });
  return { paper, setPaper, progress, error, print: mutate };
}
