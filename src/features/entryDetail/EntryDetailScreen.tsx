import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import type { Entry } from '../../core/entry';
import { useAppStore } from '../../stores/storeContext';
import { formatDate } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme';
import type { LabelField } from '../LabelFields';
import { useStackNavigation, type ScreenProps } from '../routes';
import { useEntryActions } from '../useEntryActions';
import { useSecretState } from '../useSecretState';
import { CodeCard } from './CodeCard';
import { SecretSection } from './SecretSection';
import { useRouteEntry } from './useRouteEntry';

export function EntryDetailScreen({ route }: ScreenProps<'EntryDetail'>): ReactNode {
  const { entryId } = route.params;
  const { entry } = useRouteEntry(entryId);
  const autoCopyCode = useAppStore('copy', (state) => state.autoCopyCode);

  useEffect(() => void autoCopyCode(entryId), [autoCopyCode, entryId]);

  return entry && <EntryDetail entry={entry} />;
}

function EntryDetail({ entry }: { entry: Entry }): ReactNode {
  const navigation = useStackNavigation();
  const { runAction } = useEntryActions();
  const secretState = useSecretState(entry.id);
  const { isReduceMotionEnabled } = useTheme();
  const scrollView = useRef<ScrollView>(null);

  function scrollToSecretSection(offset: number): void {
    scrollView.current?.scrollTo({ y: offset, animated: !isReduceMotionEnabled });
  }

  function editField(field: LabelField): void {
    navigation.navigate('EditEntry', { entryId: entry.id, field });
  }

  return (
    <ScrollScreen ref={scrollView}>
      <CodeCard entry={entry} secretState={secretState} />
      {entry.syncState === 'conflict' && (
        <Notice
          tone="warning"
          title="Two devices had different secrets for this entry"
          hint="Both were kept, one with “(conflict)” in its name. Check which code the website accepts, then delete or rename the other entry."
        />
      )}
      <Section>
        <Row label="Name" value={entry.name} hasChevron onPress={() => editField('name')} />
        <Row
          label="Account"
          value={entry.accountName ?? 'None'}
          hasChevron
          onPress={() => editField('accountName')}
        />
        <Row label="Created" value={formatDate(entry.createdAt)} />
      </Section>
      {secretState.status === 'ready' && (
        <SecretSection entry={entry} secretState={secretState} onExpand={scrollToSecretSection} />
      )}
      <Section>
        <Row
          label="Code not working?"
          labelColor="accent"
          onPress={() => navigation.navigate('WrongCode')}
        />
        <Row label="Delete" labelColor="danger" onPress={() => runAction('delete', entry)} />
      </Section>
    </ScrollScreen>
  );
}
