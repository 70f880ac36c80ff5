import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { PromotionBanner } from '@/components/plan/PromotionBanner';
import { InviteForm } from '@/components/team/InviteForm';
import { InviteSheet } from '@/components/team/InviteSheet';
import { MemberRow } from '@/components/team/MemberRow';
import { MemberSheet } from '@/components/team/MemberSheet';
import { TeamSummary } from '@/components/team/TeamSummary';
import { EmptyState, GroupedList, Header, IconTile, Row, RowGroup, Screen, SearchField } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { useCompany, useMembership } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useServerNow } from '@/hooks/useServerNow';
import { useListMembersInfiniteQuery } from '@/store/membersApi';
import type { Membership, Role } from '@/types/api.gen';
import type { ScreenProps } from '@/types/navigation';
import { getMemberGroup, MEMBER_GROUPS } from '@/utils/members';

const MIN_SEARCHABLE_WORKER_COUNT = 8;

interface InviteDraft {
  role: Role;
  expiredInvite?: Membership;
}

export function TeamScreen({ navigation, route }: ScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation('team');
  const company = useCompany();
  const ownMembership = useMembership();
  const nowMs = useServerNow(60_000);
  const [searchText, setSearchText] = useState('');
  const [selectedMember, setSelectedMember] = useState<Membership>();
  const [inviteDraft, setInviteDraft] = useState<InviteDraft>();
  const inviteRole = route.params?.isInviting ? 'worker' : inviteDraft?.role;

  const query = useDebouncedValue(searchText.trim());
  const membersQuery = useListMembersInfiniteQuery({ query });
  const refreshProps = usePullToRefresh(membersQuery.refetch);
  // `data` keeps the previous results during a search, but they must not pass for the results of a failed one.
  const data = membersQuery.error ? membersQuery.currentData : membersQuery.data;
  const sections = useMemo(() => {
    const members = data?.pages.flatMap((page) => page.members) ?? [];
    return MEMBER_GROUPS.map((group) => ({
      key: group,
      title: t(`sections.${group}`),
      data: members.filter((member) => getMemberGroup(member) === group),
    }));
  }, [data, t]);

  function closeInviteForm(createdInvite?: Membership): void {
    navigation.setParams({ isInviting: false });
    setInviteDraft(undefined);
    setSelectedMember(createdInvite);
  }

  function renewInvite(expiredInvite: Membership): void {
    setSelectedMember(undefined);
    setInviteDraft({ role: expiredInvite.role, expiredInvite });
  }

  function renderMember(member: Membership): ReactElement {
    const isCurrentUser = member.id === ownMembership.id;
    return (
      <MemberRow
        member={member}
        isCurrentUser={isCurrentUser}
        nowMs={nowMs}
        onPress={() => (isCurrentUser ? navigation.navigate('Settings') : setSelectedMember(member))}
      />
    );
  }

  function renderPlaceholder(): ReactElement {
    if (data) return <EmptyState icon="search" title={t('noMatchTitle')} message={t('noMatchMessage')} />;
    return <QueryPlaceholder query={membersQuery} />;
  }

  return (
    <Screen
      scroll={false}
      header={<Header overline={company.name} title={t('title')} />}
      banner={<ConnectionBanner query={membersQuery} />}
    >
      <GroupedList
        {...refreshProps}
        sections={sections}
        getKey={(member) => member.id}
        renderRow={renderMember}
        onEndReached={() => membersQuery.hasNextPage && void membersQuery.fetchNextPage()}
        empty={renderPlaceholder()}
        header={
          <>
            {(company.workerSeatCount >= MIN_SEARCHABLE_WORKER_COUNT || searchText !== '') && (
              <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t('search')}
                maxLength={inputLimits.Name.maxLength}
              />
            )}
            {searchText === '' && <TeamSummary onInvite={() => setInviteDraft({ role: 'worker' })} />}
          </>
        }
        footer={
          data &&
          searchText === '' && (
            <>
              <RowGroup>
                <Row
                  leading={<IconTile isRound icon="key" size={44} />}
                  title={t('invite.admin')}
                  titleColor="accent"
                  onPress={() => setInviteDraft({ role: 'admin' })}
                />
              </RowGroup>
              <PromotionBanner />
            </>
          )
        }
      />
      {inviteRole && (
        <InviteForm
          role={inviteRole}
          expiredInvite={inviteDraft?.expiredInvite}
          onCreate={closeInviteForm}
          onDismiss={() => closeInviteForm()}
        />
      )}
      {selectedMember?.status === 'invited' && (
        <InviteSheet
          invite={selectedMember}
          nowMs={nowMs}
          onRenew={() => renewInvite(selectedMember)}
          onDismiss={() => setSelectedMember(undefined)}
        />
      )}
      {selectedMember?.status === 'active' && (
        <MemberSheet member={selectedMember} onDismiss={() => setSelectedMember(undefined)} />
      )}
    </Screen>
  );
}
