import type { Publication, Publishing } from '@cemetery/core/api/publishing';
import { countOf } from '@cemetery/core/text/phrases';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { AwaitingServer } from '@/components/shell/AwaitingServer';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Text } from '@/components/ui/Text';
import { useChangePublishing, usePublishing } from '@/hooks/usePublishing';
import { confirm } from '@/lib/dialogs';
import { formatMoment } from '@/lib/moments';

function describe({ publishedAt, burials, photos }: Publication): string {
  return `${formatMoment(publishedAt)}, with ${countOf(burials, 'burial')} and ${countOf(photos, 'photo')}`;
}

function LeftOut({ mayBeLiving, photosWaiting }: Publication): ReactElement {
  return (
    <>
      {mayBeLiving > 0 && (
        <Callout>
          Left out: {countOf(mayBeLiving, 'person', 'people')} who may be living, being born within
          110 years with no death or burial date.
        </Callout>
      )}
      {photosWaiting > 0 && (
        <Callout>
          Left out: {countOf(photosWaiting, 'photo')} not yet sent to the server. Publish again once
          the phone that took a photo has sent it.
        </Callout>
      )}
    </>
  );
}

function Controls({ address, publication }: Publishing): ReactElement {
  const change = useChangePublishing();
  const doing = change.isPending ? change.variables : null;
  const unpublish = async (): Promise<void> => {
    const sure = await confirm({
      title: 'Take the page down?',
      message: 'Visitors will find nothing at its address. You keep the address for later.',
      action: 'Unpublish',
      danger: true,
    });
    if (sure) change.mutate('unpublish');
  };
  return (
    <Card>
      <LabelledValue icon="globe-outline" label="Address" value={address} />
      <LabelledValue
        icon="time-outline"
        label="Last published"
        value={publication ? describe(publication) : 'Not published. Nothing is public.'}
      />
      {publication && <LeftOut {...publication} />}
      {change.error && <Callout problem>{change.error.message}</Callout>}
      <Button
        label="Publish"
        busy={doing === 'publish'}
        disabled={doing === 'unpublish'}
        onPress={() => change.mutate('publish')}
      />
      {publication && (
        <>
          <Button
            label="Open the page"
            kind="secondary"
            icon="open-outline"
            onPress={() => void Linking.openURL(address)}
          />
          <Button
            label="Unpublish"
            kind="secondary"
            busy={doing === 'unpublish'}
            disabled={doing === 'publish'}
            onPress={unpublish}
          />
        </>
      )}
    </Card>
  );
}

export function PublicPageScreen(): ReactElement {
  const query = usePublishing();
  const { data } = query;
  if (!data) {
    return (
      <Screen title="Public page">
        <AwaitingServer query={query} />
      </Screen>
    );
  }
  return (
    <Screen title="Public page">
      <Controls {...data} />
      <Card title="What visitors see">
        <Text>
          Anyone can search by surname and see names, dates and where each grave lies, with the
          photos that you marked “show publicly”.
        </Text>
        <Text>
          Owners, deeds, prices, notes and which plots are sold never show. The page changes only
          when you publish again.
        </Text>
      </Card>
    </Screen>
  );
}
