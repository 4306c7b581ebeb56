"""Applies transitions to stale copies of a call, as simultaneous requests do."""

from datetime import timedelta

from django.utils import timezone
from hypothesis import given, settings
from hypothesis import strategies as st

from calls import services
from calls.models import Call, CancelReason
from calls.ringing import start_call
from calls.selectors import get_panel_call, get_phone_call
from common.errors import ApiError

ALLOWED_TRANSITIONS = {
    ("ringing", "answered"),
    ("ringing", "missed"),
    ("ringing", "declined"),
    ("answered", "ended"),
}

steps = st.lists(
    st.tuples(st.sampled_from(["accept", "decline", "hang_up", "wait"]), st.integers(0, 1)),
    max_size=6,
)


@settings(max_examples=60)
@given(steps)
def test_any_interleaving_has_one_winner_and_legal_transitions(
    panel, door, unit, holder, member, event_log, time_machine, steps
):
    time_machine.move_to(timezone.now(), tick=False)
    call = start_call(panel.credential, door, unit)
    sessions = [holder.credential, member.credential]
    stale_calls = [
        (get_phone_call(sessions[index], call.id), get_panel_call(panel.credential, call.id))
        for _, index in steps
    ]
    winner_indexes, status = set(), "ringing"

    for (action, index), (phone_call, panel_call) in zip(steps, stale_calls, strict=True):
        if action == "accept":
            try:
                services.accept_call(phone_call)
                winner_indexes.add(index)
            except ApiError:
                pass
        elif action == "decline":
            services.stop_recipient(phone_call.call, phone_call.recipient, CancelReason.DECLINED)
        elif action == "hang_up":
            services.hang_up_panel(panel_call)
        else:
            time_machine.shift(timedelta(seconds=30))
        row = Call.objects.get(id=call.id)
        assert row.status == status or (status, row.status) in ALLOWED_TRANSITIONS
        assert action != "hang_up" or row.ended_at
        assert not row.answered_at or row.answered_at < call.deadline
        status = row.status

    assert len(winner_indexes) <= 1
