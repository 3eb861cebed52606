import { savesOf, type PastSave } from '@cemetery/core/history/saves';
import { differenceInHours } from 'date-fns/differenceInHours';
import { useMemo, type ReactElement } from 'react';
import { AwaitingServer } from '@/components/shell/AwaitingServer';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { useHistory } from '@/hooks/useHistory';
import { useLedger } from '@/hooks/useLedger';
import { formatMoment } from '@/lib/moments';
import { ChangeList } from './ChangeList';
import { SaveCard } from './SaveCard';

/** The list is in order of arrival, so a save that arrived much later says when. */
function bylineOf({ userName, at, receivedAt }: PastSave): string {
  const made = `${userName} · ${formatMoment(at)}`;
  return differenceInHours(receivedAt, at) ? `${made} · arrived ${formatMoment(receivedAt)}` : made;
}

export function HistoryScreen({ recordId }: { recordId?: string }): ReactElement {
  const ledger = useLedger();
  const history = useHistory(recordId);
  const { data, error } = history;
  const saves = useMemo(() => savesOf(data?.pages.flatMap(({ entries }) => entries) ?? []), [data]);
  return (
    <Screen title={recordId ? 'History of this record' : 'History'}>
      {!data && <AwaitingServer query={history} />}
      {data && saves.length === 0 && (
        <EmptyState
          icon="time-outline"
          title="No changes yet"
          text="Each change shows here once it has reached the server."
        />
      )}
      {saves.map((save) => (
        <SaveCard key={save.id} title={save.title} byline={bylineOf(save)}>
          <ChangeList ledger={ledger} changes={save.changes} />
        </SaveCard>
      ))}
      {data && error && <Callout problem>{error.message}</Callout>}
      {history.hasNextPage && (
        <Button
          label="Show older changes"
          kind="secondary"
          className="border border-edge"
          busy={history.isFetchingNextPage}
          onPress={() => void history.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
