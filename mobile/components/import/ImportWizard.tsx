import type { ImportSettings } from '@cemetery/core/import/readRows';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useImportRun } from '@/hooks/useImport';
import type { PickedSheet } from '@/repositories/importRepository';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { SummaryStep } from './SummaryStep';

export function ImportWizard(): ReactElement {
  const run = useImportRun();
  const [file, setFile] = useState<PickedSheet | null>(null);
  const [settings, setSettings] = useState<ImportSettings | null>(null);
  const [previewing, setPreviewing] = useState(false);
  const [anyway, setAnyway] = useState<ReadonlySet<number>>(new Set());

  if (run.working) {
    return (
      <Screen title="Import" back={false}>
        <EmptyState title={run.working}>
          <ProgressBar label="Keep the app open until this is done." fraction={run.fraction} />
        </EmptyState>
      </Screen>
    );
  }
  if (!file) return <FileStep onPicked={setFile} />;
  if (run.rows) return <SummaryStep run={run} rows={run.rows} leftOut={file.sheet.leftOut} />;
  if (settings && previewing) {
    return (
      <PreviewStep
        sheet={file.sheet}
        settings={settings}
        anyway={anyway}
        onAnyway={(line) => setAnyway(new Set(anyway).add(line))}
        onBack={() => setPreviewing(false)}
        onConfirm={run.start}
      />
    );
  }
  return (
    <ColumnsStep
      file={file}
      chosen={settings}
      onBack={() => {
        setFile(null);
        setSettings(null);
      }}
      onNext={(next) => {
        setSettings(next);
        setAnyway(new Set());
        setPreviewing(true);
      }}
    />
  );
}
