import type { Schemas } from '@lintel/api-client';

import { buildInvite } from '../builders';
import { createId, findById, HttpError, type Routes } from '../routeTypes';
import type { FakeState } from '../scenarios';
import { DAY_MS, getTimestamp } from '../time';
import { revokePass } from './passes';

type Member = Schemas['HouseholdMember'];

const MEMBER_LIMIT = 6;
const INVITE_LIFETIME_MS = 7 * DAY_MS;

function listCountedMembers({ members }: FakeState): Member[] {
  return members.filter(
    ({ role, inviteExpiresAt }) =>
      role !== 'staff' && (!inviteExpiresAt || inviteExpiresAt > getTimestamp()),
  );
}

function listLivePasses({ passes }: FakeState, { userId }: Member): Schemas['Pass'][] {
  return passes.filter(
    ({ createdBy, status }) => createdBy === userId && ['active', 'scheduled'].includes(status),
  );
}

function enforceMemberLimit(state: FakeState, email: string): void {
  const otherMembers = listCountedMembers(state).filter((member) => member.email !== email);
  if (otherMembers.length >= MEMBER_LIMIT) {
    throw new HttpError(409, 'household_full', { limit: MEMBER_LIMIT });
  }
}

export const householdRoutes: Routes = {
  'get /api/v1/household': ({ state, query }) => {
    const { unitName, role } = findById(state.memberships, query.membershipId);
    return {
      unitName,
      memberLimit: MEMBER_LIMIT,
      memberCount: listCountedMembers(state).length,
      canManage: role === 'holder',
      members: state.members.map((member) => ({
        ...member,
        displayName: member.isSelf ? state.user.displayName : member.displayName,
        livePasses: listLivePasses(state, member).map(({ id, label, kind }) => ({
          id,
          label,
          kind,
        })),
      })),
    };
  },
  'post /api/v1/household/invites': ({ state, body: { email } }) => {
    const existing = listCountedMembers(state).find((member) => member.email === email);
    if (existing) {
      throw new HttpError(409, existing.status === 'active' ? 'already_member' : 'already_invited');
    }
    enforceMemberLimit(state, email);
    const invite = { ...buildInvite(email, INVITE_LIFETIME_MS), id: createId(state, 'member') };
    state.members = [...state.members.filter((member) => member.email !== email), invite];
    return invite;
  },
  'post /api/v1/household/invites/{id}/resend': ({ state, params }) => {
    const invite = findById(state.members, params.id);
    enforceMemberLimit(state, invite.email);
    return Object.assign(invite, { inviteExpiresAt: getTimestamp(INVITE_LIFETIME_MS) });
  },
  'delete /api/v1/household/{id}': ({ state, params, query }) => {
    const member = findById(state.members, params.id);
    if (query.revokePasses) listLivePasses(state, member).forEach(revokePass);
    state.members = state.members.filter((candidate) => candidate !== member);
  },
};
