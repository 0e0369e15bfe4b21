import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '../../core/entry';
import { searchEntries } from '../../core/entryList';
import { useAppStore } from '../../stores/storeContext';
import { Button } from '../../ui/Button';
import { IconBadge } from '../../ui/IconBadge';
import { MessageScreen } from '../../ui/MessageScreen';
import { useScreenInsets } from '../../ui/useScreenInsets';
import { useEntryActions } from '../useEntryActions';
import { CodesHeader } from './CodesHeader';
import { EmptyState } from './EmptyState';
import { EntryList } from './EntryList';
import { LoadingRows } from './LoadingRows';

type CodesStatus = 'loading' | 'entitlementFailed' | 'empty' | 'list';

function useCodesStatus(): CodesStatus {
  const access = useAppStore('entitlement', (state) => state.access);
  const hasEntries = useAppStore('entries', ({ entries }) => entries.length > 0);
  const isLoading = useAppStore(
    'entries',
    ({ entries, isRecovering, loadStatus }) =>
      loadStatus === 'loading' || (entries.length === 0 && isRecovering),
  );
  if (access === 'failed') return 'entitlementFailed';
  if (access === 'loading' || isLoading) return 'loading';
  return hasEntries ? 'list' : 'empty';
}

export function CodesScreen(): ReactNode {
  const insets = useScreenInsets();
  const status = useCodesStatus();
  const entries = useAppStore('entries', (state) => state.entries);
  const query = useAppStore('list', (state) => state.query);
  const results = useMemo(() => searchEntries(entries, query), [entries, query]);
  const { runAction } = useEntryActions();

  function copyFirstResult(): void {
    const [firstResult] = results;
    if (firstResult && query.trim() !== '') void runAction('copy', firstResult);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        <CodesHeader
          canAdd={status === 'empty' || status === 'list'}
          canSearch={status === 'list'}
          onSubmitSearch={copyFirstResult}
        />
      </View>
      <CodesBody status={status} results={results} />
    </View>
  );
}

function CodesBody(props: { status: CodesStatus; results: readonly Entry[] }): ReactNode {
  switch (props.status) {
    case 'loading':
      return <LoadingRows />;
    case 'entitlementFailed':
      return <EntitlementError />;
    case 'empty':
      return <EmptyState />;
    case 'list':
      return props.results.length === 0 ? <NoResults /> : <EntryList entries={props.results} />;
  }
}

function EntitlementError(): ReactNode {
  const loadEntitlement = useAppStore('entitlement', (state) => state.loadEntitlement);
  return (
    <MessageScreen
      hasHeader
      illustration={<IconBadge icon={TriangleAlert} tone="danger" />}
      title="Couldn’t check your trial or purchase"
      message="Your entries are safe, and you can export them in Settings."
    >
      <Button label="Try again" onPress={loadEntitlement} />
    </MessageScreen>
  );
}

function NoResults(): ReactNode {
  return (
    <MessageScreen
      hasHeader
      illustration={<IconBadge icon={SearchX} />}
      title="No results"
      message="Check the spelling, or search for the website or the account."
    />
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
